import { turnSize } from '@weekly-timetable/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../context/theme';
import CropFrame from './CropFrame';

/** The picture, turned and as large as the room allows, under its crop frame. */
export default function Cropper({ picture, framing: { crop, turns }, locked, onCrop }) {
  const { t } = useTranslation();
  const [room, setRoom] = useState(null);
  const turned = turnSize(picture, turns);
  const fit = (side) => (room[side] - TOUCH_SIZE) / turned[side];
  const scale = room ? Math.min(fit('width'), fit('height')) : 0;
  const size = { width: turned.width * scale, height: turned.height * scale };

  // The address is megabytes long, so dragging must not make the image look at it again.
  const image = useMemo(
    () => (
      <Image
        accessible
        aria-label={t('photo.picture')}
        source={{ uri: picture.uri }}
        style={{
          position: 'absolute',
          backgroundColor: 'white',
          width: picture.width * scale,
          height: picture.height * scale,
          transform: [{ rotate: `${turns * 90}deg` }],
        }}
      />
    ),
    [picture, scale, turns, t],
  );
  const frame = { width: size.width + TOUCH_SIZE, height: size.height + TOUCH_SIZE };

  return (
    <View
      testID="cropper"
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {scale > 0 ? (
        <View style={[styles.frame, frame]}>
          {image}
          <CropFrame crop={crop} size={size} locked={locked} onChange={onCrop} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 200, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
