import { useFocusEffect } from '@react-navigation/native';
import { firstOccurrenceFrom, minuteOfDate } from '@weekly-timetable/core';
import { useCallback, useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

// How much of a block must be inside the screen to count as seen, and is left above one scrolled to.
const MARGIN = 40;

const placeOf = ({ id, date, startMin }) => `${id} ${date} ${startMin}`;

/**
 * Scrolls the grid's `viewport`. A timetable opens at the present time, or at its first lesson if
 * that would show none. On return from an editor it shows an event that was added or moved, in
 * whichever week that is.
 */
export function useWeekScroll({
  timetable,
  layout: { hours, scale, days, columns, parts },
  viewport,
  width,
  now,
  isOneDay,
  turnTo,
}) {
  const showNow = useLatestCallback(() => {
    const minute = minuteOfDate(now);
    const isDuringHours = minute >= hours.startHour * 60 && minute < hours.endHour * 60;
    const { height } = viewport.get();
    const top = isDuringHours
      ? Math.max(0, scale.offsetOf(minute) - height / 2)
      : scale.offsetOf(timetable.startHour * 60);
    const blocks = columns.flatMap((column) => column.blocks);
    const isSeen = (block) => block.top + block.height > top && block.top < top + height;
    const showsAny = blocks.length === 0 || blocks.some(isSeen);
    viewport.scrollTo(showsAny ? top : Math.min(...blocks.map((block) => block.top)) - MARGIN);
  });
  useEffect(() => showNow(), [showNow, timetable.id, width, isOneDay]);

  const current = useLatestCallback(() => timetable);
  const showNewSince = useLatestCallback((before) => {
    if (before.id !== timetable.id) return showNow();
    const known = new Set(before.events.map(placeOf));
    const placed = timetable.events.filter((event) => !known.has(placeOf(event)));
    if (placed.length === 0) return;
    const drawnIds = new Set(parts.map(({ occurrence }) => occurrence.id));
    const firstDate =
      placed.length === 1 && placed[0].date
        ? placed[0].date
        : firstOccurrenceFrom({ ...timetable, events: placed }, days[0].date)?.date;
    if (firstDate && !placed.some(({ id }) => drawnIds.has(id))) turnTo(firstDate);
    const { top, height } = viewport.get();
    const starts = placed.map(({ startMin }) => scale.offsetOf(startMin));
    const isInView = (start) => start >= top && start + MARGIN <= top + height;
    if (!starts.some(isInView)) viewport.scrollTo(Math.min(...starts) - MARGIN);
  });
  const onLeaving = useRef(null);
  useFocusEffect(
    useCallback(() => {
      if (onLeaving.current) showNewSince(onLeaving.current);
      return () => {
        onLeaving.current = current();
      };
    }, [current, showNewSince]),
  );
}
