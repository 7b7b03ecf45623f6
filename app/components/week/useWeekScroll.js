import { useFocusEffect } from '@react-navigation/native';
import { firstOccurrenceFrom, minuteOfDate } from '@weekly-timetable/core';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

// How much of a block must be inside the screen to count as seen, and is left above one scrolled to.
const MARGIN = 40;

const placeOf = ({ id, date, startMin }) => `${id} ${date} ${startMin}`;

/**
 * The grid's scroll position, and the props for its ScrollView. It opens at the present time, and
 * on return from an editor shows an event that was added or moved, in whichever week that is.
 */
export function useWeekScroll({
  timetable,
  layout: { hours, scale, days, parts },
  size,
  now,
  isOneDay,
  turnTo,
}) {
  const scroller = useRef(null);
  const scrollY = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollY.set(contentOffset.y));
  const scrollTo = (y) => scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });

  const showNow = useEffectEvent(() => {
    const minute = minuteOfDate(now);
    const isDuringHours = minute >= hours.startHour * 60 && minute < hours.endHour * 60;
    const first = scale.offsetOf(timetable.startHour * 60);
    scrollTo(isDuringHours ? scale.offsetOf(minute) - size.height / 2 : first);
  });
  useEffect(() => showNow(), [size.width, isOneDay]);

  const currentEvents = useLatestCallback(() => timetable.events);
  const showNewSince = useLatestCallback((before) => {
    const known = new Set(before.map(placeOf));
    const placed = timetable.events.filter((event) => !known.has(placeOf(event)));
    if (placed.length === 0) return;
    const isDrawn = placed.some(({ id }) => parts.some(({ occurrence }) => occurrence.id === id));
    const firstDate =
      placed.length === 1 && placed[0].date
        ? placed[0].date
        : firstOccurrenceFrom({ ...timetable, events: placed }, days[0].date)?.date;
    if (!isDrawn && firstDate) turnTo(firstDate);
    const tops = placed.map(({ startMin }) => scale.offsetOf(startMin));
    const isInView = (top) => top >= scrollY.get() && top + MARGIN <= scrollY.get() + size.height;
    if (!tops.some(isInView)) scrollTo(Math.min(...tops) - MARGIN);
  });
  const eventsOnLeaving = useRef(null);
  useFocusEffect(
    useCallback(() => {
      if (eventsOnLeaving.current) showNewSince(eventsOnLeaving.current);
      return () => {
        eventsOnLeaving.current = currentEvents();
      };
    }, [currentEvents, showNewSince]),
  );

  return { scrollY, scrollProps: { ref: scroller, scrollEventThrottle: 16, onScroll } };
}
