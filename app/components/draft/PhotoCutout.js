import { Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/theme';
import { selectDraftPhotos } from '../../store/draft';
import { useCutout } from '../../util/cutouts/useCutout';

/** The part of the photo that a row was read from. Nothing, once the photo is gone. */
export default function PhotoCutout({ reading, width, height, style }) {
  const { colors } = useTheme();
  const photo = useSelector((state) => selectDraftPhotos(state)[reading?.photoId]);
  // The words alone where they are known: in a whole three-hour block they are too small to read.
  const box = reading?.textBox ?? reading?.box;
  const uri = useCutout(photo, box);
  if (!photo || !box) return null;

  const cell = { width: box[2] * photo.width, height: box[3] * photo.height };
  const scale = Math.min(width / cell.width, height / cell.height);
  const look = {
    width: cell.width * scale,
    height: cell.height * scale,
    borderColor: colors.border,
  };
  return (
    <View aria-hidden style={[styles.frame, { width, height }, style]}>
      {uri ? (
        <Image testID="cutout" source={{ uri }} fadeDuration={0} style={[styles.cell, look]} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  cell: { borderRadius: 6, borderWidth: StyleSheet.hairlineWidth, backgroundColor: 'white' },
});
