import { byWeekOrder, dayOfDate, groupBy, minuteOfDate } from '@weekly-timetable/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DayColumn from './DayColumn';
import HourLines, { HOUR_GUTTER } from './HourLines';
import NowLine from './NowLine';

/** The hours and blocks of the grid, under its day headers. */
export default function WeekBody({
  events,
  days,
  hours,
  scale,
  width,
  now,
  focusedId,
  textScale = 1,
  ...handlers
}) {
  const { t } = useTranslation();
  const words = useMemo(
    () => ({ overlaps: t('week.overlaps'), reminderOff: t('week.reminderOff') }),
    [t],
  );
  const eventsByDay = groupBy([...events].sort(byWeekOrder), (event) => event.day);
  const dayWidth = (width - HOUR_GUTTER) / days.length;
  const minute = now && minuteOfDate(now);
  const showsNow = now && minute >= hours.startHour * 60 && minute < hours.endHour * 60;

  return (
    <View style={[styles.body, { height: scale.height }]}>
      <HourLines hours={hours} scale={scale} />
      {days.map((day) => (
        <DayColumn
          key={day}
          day={day}
          events={eventsByDay.get(day) ?? []}
          width={dayWidth}
          scale={scale}
          textScale={textScale}
          words={words}
          focusedId={eventsByDay.get(day)?.find(({ id }) => id === focusedId)?.id}
          {...handlers}
        />
      ))}
      {showsNow ? (
        <NowLine
          top={scale.offsetOf(minute)}
          left={HOUR_GUTTER}
          todayLeft={days.indexOf(dayOfDate(now)) * dayWidth}
          todayWidth={dayWidth}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', paddingLeft: HOUR_GUTTER },
});
