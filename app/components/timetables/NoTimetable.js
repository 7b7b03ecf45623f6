import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { useImportFile } from '../files/useImportFile';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import { useCreateTimetable } from './useCreateTimetable';

export default function NoTimetable() {
  const { t } = useTranslation();
  const create = useCreateTimetable();
  const { importFile } = useImportFile();
  return (
    <EmptyState icon={Layers} title={t('timetables.none')} message={t('timetables.noneHint')}>
      <Button label={t('timetables.create')} onPress={create} />
      <Button kind="secondary" label={t('timetables.importFile')} onPress={importFile} />
    </EmptyState>
  );
}
