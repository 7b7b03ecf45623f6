import { useFocusEffect } from '@react-navigation/native';
import { byWeekOrder, minuteOfDate } from '@weekly-timetable/core';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

// How much of a block must be inside the screen to count as seen, and is left above one scrolled to.
const MARGIN = 40;

const placeOf = ({ id, startMin }) => `${id} ${startMin}`;

/**
 * Props for the grid's ScrollView. It opens at the present time, and on return from an editor
 * shows an event that was added or moved.
 */
export function useWeekScroll({ events, hours, scale, size, now, firstHour }) {
  const scroller = useRef(null);
  const offset = useRef(0);
  const eventsOnLeaving = useRef(null);
  const scrollTo = (y) => scroller.current.scrollTo({ y: Math.max(0, y), animated: false });

  const showNow = useEffectEvent(() => {
    const minute = minuteOfDate(now);
    const isDuringHours = minute >= hours.startHour * 60 && minute < hours.endHour * 60;
    scrollTo(
      isDuringHours ? scale.offsetOf(minute) - size.height / 2 : scale.offsetOf(firstHour * 60),
    );
  });
  useEffect(() => showNow(), [size.width]);

  const latest = useRef();
  useEffect(() => {
    latest.current = { events, scale, size };
  });
  useFocusEffect(
    useCallback(() => {
      const { events, scale, size } = latest.current;
      const known = new Set((eventsOnLeaving.current ?? events).map(placeOf));
      const tops = events
        .filter((event) => !known.has(placeOf(event)))
        .sort(byWeekOrder)
        .map((event) => scale.offsetOf(event.startMin));
      const isInView = (top) =>
        top >= offset.current && top + MARGIN <= offset.current + size.height;
      if (tops.length > 0 && !tops.some(isInView)) scrollTo(tops[0] - MARGIN);
      return () => {
        eventsOnLeaving.current = latest.current.events;
      };
    }, []),
  );

  return {
    ref: scroller,
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
  };
}
