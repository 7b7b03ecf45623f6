import Screen from '../components/ui/Screen';

export default function WidgetsScreen() {
  return <Screen title="Widgets" />;
}
