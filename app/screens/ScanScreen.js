import Screen from '../components/ui/Screen';

export default function ScanScreen() {
  return <Screen title="Scan" />;
}
