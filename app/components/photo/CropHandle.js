import { dragCrop } from '@weekly-timetable/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** An area that drags the crop's `edges`. `size` is the shown picture's, in points. */
export default function CropHandle({ edges, crop, size, onChange, ...rest }) {
  const [cropAtStart, setCropAtStart] = useState(null);
  const drag = Gesture.Pan()
    .withTestId(`crop-${edges.join('-')}`)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => setCropAtStart(crop))
    .onFinalize(() => setCropAtStart(null))
    .onUpdate(({ translationX, translationY }) => {
      const by = { x: translationX / size.width, y: translationY / size.height };
      onChange(dragCrop(cropAtStart ?? crop, edges, by));
    });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} {...rest} />
    </GestureDetector>
  );
}
