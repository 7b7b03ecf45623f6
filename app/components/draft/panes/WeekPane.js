import { isWeekend, shownDays, shownHours } from '@weekly-timetable/core';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TOUCH_SIZE, useTheme } from '../../../context/theme';
import DayHeaders from '../../week/DayHeaders';
import WeekBody from '../../week/WeekBody';
import { useWeekScale } from '../../week/useWeekScale';

const HOUR_HEIGHT = 28;
const MARGIN = 8;
const DAYBREAK = 7 * 60;
const SCHOOL_HOURS = { startHour: 9, endHour: 15 };

/** The week as it would be after Save. What the target timetable holds already is grey. */
export default function WeekPane({ entries, staying, markedIds, onPick, onAdd, width, height }) {
  const { colors } = useTheme();
  const firstDay = useSelector((state) => state.settings.firstDay);
  const bodyHeight = height - TOUCH_SIZE;
  const existing = useMemo(
    () => staying.map((event) => ({ ...event, color: colors.border, isExisting: true })),
    [staying, colors],
  );
  const events = useMemo(
    () => [
      ...existing,
      ...entries.filter(({ checked, placed }) => checked && placed).map(({ row }) => row),
    ],
    [existing, entries],
  );
  const wanted = events.length ? shownHours({ startHour: 24, endHour: 0 }, events) : SCHOOL_HOURS;
  const { hours, scale } = useWeekScale(wanted, events, {
    hourHeight: HOUR_HEIGHT,
    heightToFill: bodyHeight,
  });
  const days = shownDays(firstDay).filter(
    (day) => !isWeekend(day) || events.some((event) => event.day >= day),
  );
  const pick = useCallback((event) => event.isExisting || onPick(event.id), [onPick]);

  const scroller = useRef(null);
  const firstOfDay = Math.min(
    ...events.map(({ startMin }) => startMin).filter((start) => start >= DAYBREAK),
  );
  const openingY = Number.isFinite(firstOfDay) ? Math.max(0, scale.offsetOf(firstOfDay) - 4) : 0;
  const reveal = useEffectEvent((id) => {
    const event = events.find((each) => each.id === id);
    const y = event ? scale.offsetOf(event.startMin) - bodyHeight / 3 : openingY;
    if (event || !id) scroller.current.scrollTo({ y: Math.max(0, y), animated: Boolean(event) });
  });
  useEffect(() => reveal(), []);
  useEffect(() => {
    if (markedIds.length === 1) reveal(markedIds[0]);
  }, [markedIds]);

  return (
    <View testID="preview-week" style={styles.pane}>
      <DayHeaders days={days} />
      <ScrollView ref={scroller} tabIndex={0}>
        <WeekBody
          events={events}
          days={days}
          hours={hours}
          scale={scale}
          width={width - MARGIN}
          selectedIds={markedIds}
          onPressEvent={pick}
          onPressSlot={onAdd}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, marginRight: MARGIN },
});
