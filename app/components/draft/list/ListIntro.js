import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDraftPhotos } from '../../../store/draft';
import SkippedEntries from '../../files/SkippedEntries';
import ReceivedActions from '../../share/ReceivedActions';
import Notice from '../../ui/Notice';
import BackupSettings from './BackupSettings';
import ChoiceQuestion from './ChoiceQuestion';
import DatesIntro from './DatesIntro';
import SharedQuestions from './SharedQuestions';
import Warnings from './Warnings';

/** What comes before the rows. For a clean read it is nothing. */
export default function ListIntro({ draft, preview, view, tools }) {
  const { t } = useTranslation();
  const photos = useSelector(selectDraftPhotos);
  const { fixGrid, addPhoto } = tools;
  const count = draft.timetables.length;
  const showUnused = preview.unused.length > 0 && {
    label: t('draft.unused.show'),
    onPress: () => view.open({ type: 'doubts' }),
  };
  const lostPhoto =
    draft.source === 'photo' &&
    draft.rows.some(({ reading }) => reading && !photos[reading.photoId]);

  return (
    <View style={styles.intro}>
      <ReceivedActions draft={draft} />
      {count > 1 && count > preview.room ? (
        <Notice
          message={t('draft.backup.room', { number: count, room: preview.room })}
          style={styles.room}
        />
      ) : null}
      {preview.backup ? <BackupSettings backup={preview.backup} /> : null}
      {draft.skipped?.length ? <SkippedEntries skipped={draft.skipped} /> : null}
      <DatesIntro offered={draft.timetables[view.shown] ?? {}} preview={preview} />
      <Warnings
        preview={preview}
        ways={[showUnused, preview.warnings.includes('tooMuchText') && addPhoto, fixGrid]}
      />
      <SharedQuestions view={view} fixGrid={!preview.warnings.length && fixGrid} />
      {preview.blocker ? null : <ChoiceQuestion preview={preview} />}
      {lostPhoto ? <Notice message={t('draft.photo.gone')} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 8 },
  room: { marginBottom: 8 },
});
