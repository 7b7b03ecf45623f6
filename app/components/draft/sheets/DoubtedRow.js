import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TOUCH_SIZE } from '../../../context/theme';
import { selectDraftPhotos } from '../../../store/draft';
import Tappable from '../../ui/Tappable';
import Text from '../../ui/Text';
import PhotoCutout from '../PhotoCutout';
import RowNotes from '../RowNotes';
import {
  TITLE_DOUBTS,
  hasOnlyTitleDoubts,
  notesOf,
  placeOf,
  startOf,
  titleOf,
  whenOf,
} from '../wording';

/** A cut-out to tap. Where only its title is in doubt it is a tile, and three share a line. */
export default function DoubtedRow({ entry, isAlone, onPress }) {
  const { t } = useTranslation();
  const { row, checked, doubts } = entry;
  // With no cut-out, from a spreadsheet or after a restart, the cell's own text is what to compare with.
  const hasCutout = Boolean(
    useSelector(selectDraftPhotos)[row.reading?.photoId] && row.reading.box,
  );
  const notes = notesOf(entry, { said: TITLE_DOUBTS, withRaw: !hasCutout });
  const isTile = hasCutout && !isAlone && hasOnlyTitleDoubts(entry);
  const spoken = [
    t('draft.row.edit', { name: `${titleOf(row)}, ${whenOf(row, 'long')}` }),
    ...notesOf(entry, { withRaw: true }).map(({ text }) => text),
  ];

  return (
    <Tappable
      aria-label={spoken.join('. ')}
      onPress={() => onPress(row.id)}
      style={[styles.row, isTile ? styles.tile : styles.line]}
    >
      <PhotoCutout
        reading={row.reading}
        width={isAlone ? 150 : 104}
        height={TOUCH_SIZE}
        style={styles.cutout}
      />
      <View style={!isTile && styles.words}>
        <Text
          size={isTile ? 'caption' : 'small'}
          color={checked && !isTile ? 'onBackground' : 'muted'}
        >
          {isTile ? startOf(row) : placeOf(row)}
        </Text>
        {doubts.includes('location') ? <Text size="small">{row.location}</Text> : null}
        <RowNotes notes={notes} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE },
  cutout: { alignItems: 'flex-start' },
  tile: { minWidth: 104, justifyContent: 'center' },
  line: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  words: { flexGrow: 1, flexBasis: 140 },
});
