import Screen from '../components/ui/Screen';

export default function RemindersScreen() {
  return <Screen title="Reminders" />;
}
