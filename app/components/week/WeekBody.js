import { minuteOfDate, slotTimes, toDateText, weekdayOn } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useTheme } from '../../context/theme';
import DayColumn from './DayColumn';
import NowLine from './NowLine';
import TimeAxis, { AXIS_WIDTH } from './TimeAxis';

/** The hours and blocks of a `layout`, under its day headers. `aroundDays` wraps the columns. */
export default function WeekBody({
  layout: { hours, periods, scale, rows, columns, parts },
  now,
  selectedIds,
  openedId,
  openedRef,
  aroundDays = (days) => days,
  onPressEvent,
  onPressSlot,
  ...shared
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const columnOf = (day) => columns.find((column) => column.day === day);

  // These stay the same function, so that a day is redrawn only when its blocks change.
  const pressBlock = useLatestCallback((day, name) =>
    onPressEvent(columnOf(day).occurrences.get(name)),
  );
  const pressSlot = useLatestCallback((day, y) => {
    const spans = parts.map((part) =>
      part.date === part.occurrence.date ? part.occurrence : { ...part, day: weekdayOn(part.date) },
    );
    const times = slotTimes({ day, minute: scale.minuteAt(y) }, periods, spans);
    onPressSlot({ day, date: columnOf(day).date, ...times });
  });
  function marked(block) {
    if (selectedIds?.includes(block.id)) return { ...block, selected: true };
    return block.id === openedId && !block.startsEarlier ? { ...block, viewRef: openedRef } : block;
  }

  const minute = now && minuteOfDate(now);
  const today = now && columns.find(({ date }) => date === toDateText(now));
  const nowLine = today &&
    minute >= hours.startHour * 60 &&
    minute < hours.endHour * 60 && { top: scale.offsetOf(minute), column: today };

  return (
    <View style={{ height: scale.height }}>
      {columns
        .filter(({ holiday, isInTerm }) => holiday || !isInTerm)
        .map(({ day, left, width }) => (
          <View
            key={day}
            testID="day-off"
            style={[
              styles.off,
              { left: AXIS_WIDTH + left, width, backgroundColor: colors.surface },
            ]}
          />
        ))}
      <TimeAxis rows={rows} />
      {nowLine ? <NowLine {...nowLine} /> : null}
      <View style={styles.window}>
        {aroundDays(
          columns.map(({ day, left, width, blocks }) => (
            <DayColumn
              key={day}
              day={day}
              left={left}
              width={width}
              blocks={blocks.map(marked)}
              t={t}
              onPressBlock={onPressEvent && pressBlock}
              onPressSlot={onPressSlot && pressSlot}
              {...shared}
            />
          )),
        )}
      </View>
      {nowLine ? <NowLine {...nowLine} tipsOnly /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  off: { position: 'absolute', top: 0, bottom: 0 },
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: AXIS_WIDTH,
    right: 0,
    overflow: 'hidden',
  },
});
