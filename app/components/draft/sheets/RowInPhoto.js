import { headingBoxes } from '@weekly-timetable/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDraftPhotos } from '../../../store/draft';
import PhotoCutout from '../PhotoCutout';

const CELL = { width: 120, height: 64 };
const ABOVE = { width: CELL.width, height: 44 };
const BESIDE = { width: 84, height: CELL.height };

/** A row's cut-out, with those of its two headings where they are in the table. */
export default function RowInPhoto({ reading, table }) {
  const photo = useSelector(selectDraftPhotos)[reading.photoId];
  const headings = useMemo(() => headingBoxes(table, reading.box), [table, reading]);
  if (!photo || !headings) return <PhotoCutout reading={reading} width={150} height={88} />;

  const heading = (box, size) => <PhotoCutout reading={{ photoId: photo.id, box }} {...size} />;
  return (
    <View testID="row-headings" style={styles.cross}>
      {heading(headings.beside, BESIDE)}
      <View style={styles.column}>
        {heading(headings.above, ABOVE)}
        <PhotoCutout reading={reading} {...CELL} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cross: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  column: { gap: 4 },
});
