import { dragGeometry, dragTo, edgeScrollSpeed, grabAt } from '@weekly-timetable/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { useScrollHold } from '../../../util/scroll/useScrollHold';

const LONG_PRESS_MS = 350;
const CLICK_DELAY_MS = 100;
const FRAME_MS = 16;

/**
 * A long press that moves or stretches a block of `layout`, on the UI thread. It ends in
 * `onMove(occurrence, { day, date, startMin, endMin })`, and without that it is off. `target` is
 * what `dragTo` last returned, with the `grab`. `isDragging` lasts until `onMove` has resolved.
 */
export function useDrag(layout, viewport, onMove) {
  const isOn = Boolean(onMove);
  const geometry = useMemo(() => isOn && dragGeometry(layout), [isOn, layout]);
  const finger = useSharedValue(null);
  const target = useSharedValue(null);
  const [isDragging, setDragging] = useState(false);
  useScrollHold(() => finger.get() !== null);

  const follow = useCallback(
    (grab, x, y) => {
      'worklet';
      if (!grab) return;
      finger.set({ grab, x, y });
      target.set({ grab, ...dragTo(geometry, grab, x, y) });
    },
    [finger, geometry, target],
  );

  useEffect(() => {
    if (!isDragging) return;
    // A finger that rests reports nothing, though the grid moves under it.
    const followScroll = (distance) => {
      'worklet';
      const held = finger.get();
      if (held) follow(held.grab, held.x, held.y + distance);
    };
    const timer = setInterval(() => {
      const held = finger.get();
      const speed = held && edgeScrollSpeed(viewport.get(), held.grab, held.y);
      if (speed) scheduleOnUI(followScroll, viewport.scrollBy(Math.round(speed * FRAME_MS)));
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [isDragging, finger, follow, viewport]);

  async function move({ grab: { block, stretches }, column, startMin, endMin }) {
    const occurrence = layout.columns[block.column]?.occurrences.get(block.name);
    const hasMoved =
      column !== block.column || startMin !== block.startMin || endMin !== block.endMin;
    // A relative may have deleted it during the drag.
    if (!occurrence || !hasMoved) return;
    const { day, date } = stretches ? occurrence : layout.columns[column];
    await onMove(occurrence, { day, date, startMin, endMin });
  }
  const release = useLatestCallback(async (dropped) => {
    if (dropped) await move(dropped);
    setTimeout(() => setDragging(false), CLICK_DELAY_MS);
  });

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('week-drag')
        .enabled(isOn)
        .activateAfterLongPress(LONG_PRESS_MS)
        .onTouchesDown(({ changedTouches: [{ x, y }] }, gesture) => {
          if (!grabAt(geometry, x, y)) gesture.fail();
        })
        .onStart(({ x, y }) => {
          target.set(null);
          follow(grabAt(geometry, x, y), x, y);
          scheduleOnRN(setDragging, true);
        })
        .onUpdate(({ x, y }) => follow(finger.get()?.grab, x, y))
        .onEnd((_, isFinished) => {
          finger.set(null);
          scheduleOnRN(release, isFinished && target.get());
        }),
    [finger, follow, geometry, isOn, release, target],
  );

  return { drag, target, isDragging };
}
