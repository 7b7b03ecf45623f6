import { dragGeometry, dragTo, grabAt } from '@weekly-timetable/core';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useScrollHold } from '../../util/scroll/useScrollHold';
import { AXIS_WIDTH } from './TimeAxis';

const LONG_PRESS_MS = 350;
const CLICK_DELAY_MS = 100;

/**
 * A long press that moves or stretches a block of `layout`, on the UI thread. It ends in
 * `onMove(occurrence, { day, date, startMin, endMin })`, and without that it is off. `target` is
 * what `dragTo` last returned, with the `grab`, until `onMove` has resolved.
 */
export function useDrag(layout, onMove) {
  const geometry = onMove && dragGeometry(layout);
  const target = useSharedValue(null);
  useScrollHold(() => target.get() !== null);

  async function drop({ grab: { block, stretches }, column, startMin, endMin }) {
    const occurrence = layout.columns[block.column].occurrences.get(block.name);
    const hasMoved =
      column !== block.column || startMin !== block.startMin || endMin !== block.endMin;
    // A relative may have deleted it during the drag.
    if (occurrence && hasMoved) {
      const { day, date } = stretches ? occurrence : layout.columns[column];
      await onMove(occurrence, { day, date, startMin, endMin });
    }
    setTimeout(() => target.set(null), CLICK_DELAY_MS);
  }

  const drag = Gesture.Pan()
    .withTestId('week-drag')
    .enabled(Boolean(onMove))
    .activateAfterLongPress(LONG_PRESS_MS)
    .onTouchesDown(({ changedTouches: [{ x, y }] }, gesture) => {
      if (!grabAt(geometry, x - AXIS_WIDTH, y)) gesture.fail();
    })
    .onStart(({ x, y }) => {
      const grab = grabAt(geometry, x - AXIS_WIDTH, y);
      target.set(grab && { grab, ...dragTo(geometry, grab, x - AXIS_WIDTH, y) });
    })
    .onUpdate(({ x, y }) => {
      const grab = target.get()?.grab;
      if (grab) target.set({ grab, ...dragTo(geometry, grab, x - AXIS_WIDTH, y) });
    })
    .onEnd((_, isFinished) => {
      if (isFinished && target.get()) scheduleOnRN(drop, target.get());
      else target.set(null);
    });

  return { drag, target };
}
