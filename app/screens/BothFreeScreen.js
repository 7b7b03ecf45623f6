import Screen from '../components/ui/Screen';

export default function BothFreeScreen() {
  return <Screen title="BothFree" />;
}
