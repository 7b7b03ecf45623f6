import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLOP = 16;
/** A swipe turns the page if it would carry this far, with a tenth of a second of its speed. */
const TURNING_DISTANCE = 70;
const ARRIVES_FROM = 90;

/** A sideways swipe that calls `turn(1)` or `turn(-1)`, and the style that follows the finger. */
export function useSwipe(turn) {
  const offset = useSharedValue(0);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('week-swipe')
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onUpdate(({ translationX }) => offset.set(translationX))
        .onEnd(({ translationX, velocityX }, isFinished) => {
          const distance = translationX + velocityX / 10;
          if (isFinished && Math.abs(distance) > TURNING_DISTANCE) {
            const step = distance < 0 ? 1 : -1;
            offset.set(step * ARRIVES_FROM);
            scheduleOnRN(turn, step);
          }
          offset.set(withTiming(0, { duration: 200 }));
        }),
    [offset, turn],
  );
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return { swipe, slide, isSliding: () => offset.get() !== 0 };
}
