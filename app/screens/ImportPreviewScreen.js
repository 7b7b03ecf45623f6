import Screen from '../components/ui/Screen';

export default function ImportPreviewScreen() {
  return <Screen title="ImportPreview" />;
}
