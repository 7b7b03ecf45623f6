import { useImperativeHandle, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import DragPreview from './DragPreview';
import { useDrag } from './useDrag';
import { useSwipe } from './useSwipe';

/**
 * Lets the days of a `layout` be swiped and their blocks dragged. `viewport` is from
 * `useViewport`, and `ref.current.isBusy()` says whether a gesture is under way.
 */
export default function DayGestures({ ref, layout, viewport, onStep, onMove, children }) {
  const { swipe, slide, isSliding } = useSwipe(onStep);
  const { drag, target, isDragging } = useDrag(layout, viewport, onMove);
  const gesture = useMemo(() => Gesture.Race(drag, swipe), [drag, swipe]);
  useImperativeHandle(ref, () => ({ isBusy: () => isDragging || isSliding() }));

  return (
    <GestureHandlerRootView>
      <GestureDetector touchAction="pan-y" gesture={gesture}>
        <View collapsable={false} testID="day-gestures" style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, slide]}>{children}</Animated.View>
          {isDragging ? <DragPreview target={target} layout={layout} /> : null}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
