import Screen from '../components/ui/Screen';

export default function ShareScreen() {
  return <Screen title="Share" />;
}
