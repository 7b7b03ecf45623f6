import { isWeekend, shownDays } from '@weekly-timetable/core';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../../context/theme';
import WeekGrid from '../../week/WeekGrid';

const HOUR_HEIGHT = 28;

/** The week as it would be after Save. What the target timetable holds already is grey. */
export default function WeekPane({ entries, staying, markedIds, onPick, onAdd, width, height }) {
  const { colors } = useTheme();
  const firstDay = useSelector((state) => state.settings.firstDay);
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
  const days = shownDays(firstDay).filter(
    (day) => !isWeekend(day) || events.some((event) => event.day >= day),
  );
  const pick = useCallback((event) => event.isExisting || onPick(event.id), [onPick]);

  return (
    <View testID="preview-week">
      <WeekGrid
        events={events}
        days={days}
        hourHeight={HOUR_HEIGHT}
        width={width}
        height={height}
        selectedIds={markedIds}
        onPressEvent={pick}
        onPressSlot={onAdd}
      />
    </View>
  );
}
