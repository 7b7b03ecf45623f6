import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import PhotoCutout from '../PhotoCutout';
import RowNotes from '../RowNotes';
import { notesOf } from '../wording';

/** What to judge a row by: its part of the photo, the text as read, and what seems wrong. */
function RowEvidence({ entry }) {
  const notes = notesOf(entry, { withRaw: true });
  if (!notes.length && !entry.row.reading) return null;
  return (
    <View style={styles.evidence}>
      <PhotoCutout reading={entry.row.reading} width={150} height={88} />
      <View style={styles.notes}>
        <RowNotes notes={notes} />
      </View>
    </View>
  );
}

export default memo(RowEvidence);

const styles = StyleSheet.create({
  evidence: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  notes: { flexGrow: 1, flexBasis: 150, gap: 4 },
});
