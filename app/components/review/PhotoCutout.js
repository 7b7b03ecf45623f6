import { Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/theme';
import { selectDraftPhotos } from '../../store/draft';

/** The part of the photo that a row was read from. Nothing, once the photo is gone. */
export default function PhotoCutout({ reading, width, height }) {
  const { colors } = useTheme();
  const photo = useSelector((state) => selectDraftPhotos(state)[reading?.photoId]);
  if (!photo || !reading.box) return null;

  const [x, y, w, h] = reading.box;
  const scale = Math.min(width / (w * photo.width), height / (h * photo.height));
  const whole = { width: photo.width * scale, height: photo.height * scale };
  return (
    <View aria-hidden testID="cutout" style={[styles.frame, { width, height }]}>
      <View
        style={[
          styles.cell,
          { width: w * whole.width, height: h * whole.height, borderColor: colors.border },
        ]}
      >
        <Image
          source={{ uri: photo.uri }}
          // Android would otherwise decode the photo again at each cut-out's size.
          resizeMethod="scale"
          fadeDuration={0}
          style={[styles.photo, whole, { left: -x * whole.width, top: -y * whole.height }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  cell: { overflow: 'hidden', borderRadius: 6, borderWidth: StyleSheet.hairlineWidth },
  photo: { position: 'absolute' },
});
