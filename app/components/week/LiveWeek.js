import { dayOfDate, minuteOfDate } from '@weekly-timetable/core';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { useNow } from '../../util/time/useNow';
import { ADD_BUTTON_CLEARANCE } from '../ui/AddButton';
import { useLayoutSize } from '../ui/useLayoutSize';
import DayHeaders from './DayHeaders';
import WeekBody from './WeekBody';
import { useWeekScale } from './useWeekScale';

const HOUR_HEIGHT = 60;

/** The home screen's grid: it fills the screen, follows the clock, and opens one day on a tap. */
export default function LiveWeek({ timetable, days, onPressEvent, onPressSlot }) {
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
    hourHeight: HOUR_HEIGHT * Math.max(1, fontScale),
    heightToFill: size.height - ADD_BUTTON_CLEARANCE,
  });

  const scroller = useRef(null);
  const scrollToNow = useEffectEvent(() => {
    const minute = minuteOfDate(now);
    const isDuringHours = minute >= hours.startHour * 60 && minute < hours.endHour * 60;
    const y = isDuringHours
      ? scale.offsetOf(minute) - size.height / 2
      : scale.offsetOf(timetable.startHour * 60);
    scroller.current.scrollTo({ y: Math.max(0, y), animated: false });
  });
  useEffect(() => scrollToNow(), [size.width]);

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
      <ScrollView ref={scroller} onLayout={onLayout} contentContainerStyle={styles.content}>
        <GestureDetector touchAction="pan-y" gesture={swipes}>
          <View collapsable={false}>
            <WeekBody
              events={events}
              days={openDay ? [openDay] : days}
              hours={hours}
              scale={scale}
              width={size.width}
              now={now}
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
