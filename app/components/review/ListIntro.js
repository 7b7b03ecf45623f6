import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDraftPhotos } from '../../store/draft';
import Notice from '../ui/Notice';
import SharedQuestions from './SharedQuestions';

/** What comes before the rows. For a clean read it is nothing. */
export default function ListIntro({ draft, review, view }) {
  const { t } = useTranslation();
  const photos = useSelector(selectDraftPhotos);
  const count = draft.timetables.length;
  const lostPhoto = draft.rows.some(({ reading }) => reading && !photos[reading.photoId]);

  return (
    <View style={styles.intro}>
      {count > 1 && count > review.room ? (
        <Notice message={t('review.backup.room', { number: count, room: review.room })} />
      ) : null}
      <SharedQuestions entries={view.entries} onOpen={view.open} />
      {lostPhoto ? <Notice message={t('review.photo.gone')} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 8 },
});
