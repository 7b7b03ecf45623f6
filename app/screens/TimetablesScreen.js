import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useImportFile } from '../components/files/useImportFile';
import TimetableRow from '../components/timetables/TimetableRow';
import { useCreateTimetable } from '../components/timetables/useCreateTimetable';
import Button from '../components/ui/Button';
import ListRow from '../components/ui/ListRow';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import { selectTimetables } from '../store/timetables';

export default function TimetablesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timetables = useSelector(selectTimetables);
  const activeId = useSelector((state) => state.settings.activeTimetableId);
  const create = useCreateTimetable();
  const { importFile, pasteCells } = useImportFile();

  return (
    <Screen
      title={t('timetables.title')}
      footer={<Button icon={Plus} label={t('timetables.create')} onPress={create} />}
    >
      {timetables.length === 0 ? <Notice message={t('timetables.noneHint')} /> : null}
      <View style={styles.list}>
        {timetables.map((timetable) => (
          <TimetableRow
            key={timetable.id}
            timetable={timetable}
            isActive={timetable.id === activeId}
          />
        ))}
      </View>
      <Section title={t('timetables.bringIn')}>
        <ListRow
          icon={ScanLine}
          label={t('week.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
        <ListRow icon={FileDown} label={t('timetables.importFile')} onPress={importFile} />
        <ListRow icon={ClipboardPaste} label={t('files.paste')} onPress={pasteCells} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
