import { dayOfDate } from '@weekly-timetable/core';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { useNow } from '../../util/time/useNow';
import { ADD_BUTTON_CLEARANCE } from '../ui/AddButton';
import { useLayoutSize } from '../ui/useLayoutSize';
import DayHeaders from './DayHeaders';
import WeekBody from './WeekBody';
import { useWeekScale } from './useWeekScale';
import { useWeekScroll } from './useWeekScroll';

const HOUR_HEIGHT = { usual: 60, least: 26 };
const AMPLE_BLOCK = 120;

/** A week of long shifts has shorter hours, so that more of its day is on the screen. */
function hourHeightFor(events) {
  const lengths = events.map(({ startMin, endMin }) => endMin - startMin).sort((a, b) => a - b);
  const typicalHours = (lengths[lengths.length >> 1] ?? 60) / 60;
  const ample = Math.floor(AMPLE_BLOCK / typicalHours);
  return Math.min(HOUR_HEIGHT.usual, Math.max(HOUR_HEIGHT.least, ample));
}

/** The home screen's grid: it fills the screen, follows the clock, and opens one day on a tap. */
export default function LiveWeek({ timetable, days, focusedId, onPressEvent, onPressSlot }) {
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const [size, onLayout] = useLayoutSize();
  const [tappedDay, setTappedDay] = useState(null);
  const openDay = days.includes(tappedDay) ? tappedDay : null;
  const toggleDay = useCallback((day) => setTappedDay((open) => (day === open ? null : day)), []);
  const ownReminders = useSelector((state) => state.reminders.overrides);
  const events = useMemo(
    () =>
      timetable.events
        .filter((event) => days.includes(event.day))
        .map((event) => (ownReminders[event.id] ? { ...event, ...ownReminders[event.id] } : event)),
    [timetable.events, days, ownReminders],
  );
  const { hours, scale } = useWeekScale(timetable, events, {
    hourHeight: hourHeightFor(events) * Math.max(1, fontScale),
    heightToFill: size.height - ADD_BUTTON_CLEARANCE,
  });

  const scrolling = useWeekScroll({
    events,
    hours,
    scale,
    size,
    now,
    firstHour: timetable.startHour,
  });

  const swipes = useMemo(() => {
    const swipe = (direction, step) =>
      Gesture.Fling()
        .direction(direction)
        .enabled(openDay !== null)
        .runOnJS(true)
        .onEnd(() => setTappedDay(days.at((days.indexOf(openDay) + step) % days.length)));
    return Gesture.Race(swipe(Directions.LEFT, 1), swipe(Directions.RIGHT, -1));
  }, [days, openDay]);

  return (
    <View style={styles.fill}>
      <DayHeaders days={days} today={dayOfDate(now)} openDay={openDay} onPressDay={toggleDay} />
      <ScrollView {...scrolling} onLayout={onLayout} contentContainerStyle={styles.content}>
        <GestureDetector touchAction="pan-y" gesture={swipes}>
          <View collapsable={false}>
            <WeekBody
              events={events}
              days={openDay ? [openDay] : days}
              hours={hours}
              scale={scale}
              width={size.width}
              now={now}
              focusedId={focusedId}
              textScale={fontScale}
              onPressEvent={onPressEvent}
              onPressSlot={onPressSlot}
            />
          </View>
        </GestureDetector>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
