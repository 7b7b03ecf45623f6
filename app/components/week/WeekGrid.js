import { PLAIN_MONDAY, datesOfWeek } from '@weekly-timetable/core';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayoutSize } from '../ui/useLayoutSize';
import DayHeaders, { HEADER_HEIGHT } from './DayHeaders';
import WeekBody from './WeekBody';
import WeekLetter from './WeekLetter';
import { useWeekLayout } from './useWeekLayout';

const DAYBREAK = 7 * 60;
const NO_HOURS = { startHour: 24, endHour: 0 };

const withoutDates = ({ date, from, until, exceptions, ...event }) => event;

/**
 * A week that does not turn, for previews and pictures. It draws the weekdays `days` of either
 * - `timetable`, in the week that holds `date`, or
 * - `events` and `periods`, with no dates.
 *
 * It shows `hours`, `{ startHour, endHour }`, or else only the hours in use. With `height` it
 * fills that much, scrolls if it must, and brings a single one of `selectedIds` into view. It also
 * takes `onPressEvent(occurrence)` and `onPressSlot({ day, date, startMin, endMin })`.
 */
export default function WeekGrid({
  timetable: dated,
  date,
  events,
  periods,
  days,
  hours,
  hourHeight = 52,
  width,
  height,
  textScale,
  onPressSlot,
  ...rest
}) {
  const [size, onLayout] = useLayoutSize();
  const { startHour, endHour } = hours ?? NO_HOURS;
  const timetable = useMemo(
    () => ({ ...(dated ?? { events: events.map(withoutDates), periods }), startHour, endHour }),
    [dated, events, periods, startHour, endHour],
  );
  const bodyHeight = height && height - HEADER_HEIGHT[dated ? 'dated' : 'undated'];
  const dates = datesOfWeek(date ?? PLAIN_MONDAY, days);
  const layout = useWeekLayout(timetable, dates, {
    width: width ?? size.width,
    hourHeight,
    heightToFill: bodyHeight,
    textScale,
  });

  const scroller = useRef(null);
  const selectedId = rest.selectedIds?.length === 1 ? rest.selectedIds[0] : null;
  const scrollTo = useEffectEvent((isWanted, margin, animated) => {
    const starts = layout.parts.filter(isWanted).map(({ startMin }) => startMin);
    if (starts.length === 0) return;
    const y = Math.max(0, layout.scale.offsetOf(Math.min(...starts)) - margin);
    scroller.current?.scrollTo({ y, animated });
  });
  useEffect(() => scrollTo(({ startMin }) => startMin >= DAYBREAK, 4, false), []);
  useEffect(() => {
    const isSelected = ({ date, occurrence }) =>
      occurrence.id === selectedId && date === occurrence.date;
    scrollTo(isSelected, bodyHeight / 3, true);
  }, [selectedId, bodyHeight]);

  const pressSlot = onPressSlot && ((slot) => onPressSlot(dated ? slot : withoutDates(slot)));
  const body = <WeekBody layout={layout} onPressSlot={pressSlot} {...rest} />;
  return (
    <View onLayout={onLayout} style={{ width, height }}>
      <DayHeaders layout={layout} undated={!dated}>
        {dated ? <WeekLetter timetable={dated} dates={dates} /> : null}
      </DayHeaders>
      {height ? (
        <ScrollView ref={scroller} tabIndex={0}>
          {body}
        </ScrollView>
      ) : (
        body
      )}
    </View>
  );
}
