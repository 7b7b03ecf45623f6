import Screen from '../components/ui/Screen';

export default function PhotoImportScreen() {
  return <Screen title="PhotoImport" />;
}
