import {
  addDays,
  datesOfWeek,
  isWeekend,
  occurrencesBetween,
  shownDays,
  toDateText,
  weekdayOn,
} from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { TOUCH_SIZE } from '../../context/theme';
import { formatTime } from '../../util/time/format';
import { useNow } from '../../util/time/useNow';
import Button from '../ui/Button';
import Text from '../ui/Text';
import { useLayoutSize } from '../ui/useLayoutSize';
import DayHeaders from './DayHeaders';
import DragPreview from './DragPreview';
import TermNotice from './TermNotice';
import WeekBar from './WeekBar';
import WeekBody from './WeekBody';
import WeekLetter from './WeekLetter';
import { useDrag } from './useDrag';
import { useSwipe } from './useSwipe';
import { useWeekLayout } from './useWeekLayout';
import { useWeekScroll } from './useWeekScroll';

const HOUR_HEIGHT = { usual: 60, least: 24, openDay: 84 };
const AMPLE_BLOCK = 150;

/** A week of long shifts has shorter hours, so that more of its day is on the screen. */
function hourHeightFor(events, isOneDay) {
  const lengths = events.map(({ startMin, endMin }) => endMin - startMin).sort((a, b) => a - b);
  const typicalHours = (lengths[lengths.length >> 1] ?? 60) / 60;
  const ample = Math.max(HOUR_HEIGHT.least, Math.floor(AMPLE_BLOCK / typicalHours));
  return Math.min(isOneDay ? HOUR_HEIGHT.openDay : HOUR_HEIGHT.usual, ample);
}

/**
 * A timetable on real dates, filling its parent. It opens on the week of `initialDate` or of
 * today, turns to other weeks, and opens one day at full width.
 * - `onPressEvent(occurrence)` and `onPressSlot({ day, date, startMin, endMin })` report taps. With
 *   `repeats`, a quick second tap counts too.
 * - With `onMove(occurrence, { day, date, startMin, endMin })`, blocks can be dragged.
 * - `onTurn(date)` reports a date of the week that is turned to, and `onPressLetter(date)` a tap
 *   on the week's letter.
 * - `bottomSpace` is left free under the last hour, and `afterTerm` is a button's props, to offer
 *   in the weeks after the term.
 */
export default function PagedWeek({
  timetable,
  initialDate = null,
  bottomSpace = 0,
  afterTerm,
  onTurn,
  onMove,
  onPressLetter,
  onPressEvent,
  onPressSlot,
  ...rest
}) {
  const { t } = useTranslation();
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const [size, onLayout] = useLayoutSize();
  const firstDay = useSelector((state) => state.settings.firstDay);
  // With no date chosen, the week follows the clock.
  const [chosenDate, setChosenDate] = useState(initialDate);
  const [isOneDay, setOneDay] = useState(false);
  const [wantsWeekend, setWantsWeekend] = useState(false);

  const today = toDateText(now);
  const date = chosenDate ?? today;
  const week = datesOfWeek(date, shownDays(firstDay));
  const hiddenCount = timetable.hideWeekend
    ? occurrencesBetween(timetable, week[0], week[6]).filter(({ day }) => isWeekend(day)).length
    : 0;
  const isPeeking = hiddenCount > 0 && wantsWeekend;
  const isShown = (each) => !timetable.hideWeekend || isPeeking || !isWeekend(weekdayOn(each));
  const dates = week.filter(isShown);
  const openDate = isOneDay ? (dates.find((each) => each >= date) ?? dates.at(-1)) : undefined;

  function turnTo(next) {
    setChosenDate(next === today ? null : next);
    onTurn?.(next);
  }
  function turn(step) {
    let next = addDays(openDate ?? date, isOneDay ? step : 7 * step);
    while (isOneDay && !isShown(next)) next = addDays(next, step);
    turnTo(next);
  }
  function toggleDay(tapped) {
    setOneDay(tapped !== openDate);
    turnTo(tapped);
  }

  const spaceBelow = Math.max(0, bottomSpace - (hiddenCount > 0 ? TOUCH_SIZE : 0));
  const textScale = Math.max(1, fontScale);
  const layout = useWeekLayout(timetable, dates, {
    width: size.width,
    openDate,
    hourHeight: hourHeightFor(timetable.events, isOneDay) * textScale,
    heightToFill: size.height - spaceBelow,
    textScale,
  });
  const { scrollY, scrollProps } = useWeekScroll({ timetable, layout, size, now, turnTo });
  const { swipe, slide, isSliding } = useSwipe(turn);
  const { drag, target } = useDrag(layout, onMove);
  // A mouse ends a swipe or a drag with a click on whatever it held.
  const ifTapped = (onPress) =>
    onPress && ((pressed) => isSliding() || target.get() || onPress(pressed));
  const isCrowded =
    !isOneDay && layout.columns.some(({ blocks }) => blocks.some((block) => block.isCramped));

  return (
    <View style={styles.fill}>
      <WeekBar
        timetable={timetable}
        dates={dates}
        date={openDate ?? date}
        isOneDay={isOneDay}
        isPresent={isOneDay ? date === today : week.includes(today)}
        onTurn={turn}
        onPick={turnTo}
        onToday={() => turnTo(today)}
        onToggleDay={() => setOneDay(!isOneDay)}
      />
      <TermNotice timetable={timetable} week={week} afterTerm={afterTerm} onPick={turnTo} />
      <DayHeaders layout={layout} today={today} openDate={openDate} onPressDate={toggleDay}>
        <WeekLetter
          timetable={timetable}
          dates={openDate ? [openDate] : dates}
          onPress={onPressLetter}
        />
      </DayHeaders>
      <Animated.ScrollView
        {...scrollProps}
        onLayout={onLayout}
        contentContainerStyle={{ paddingBottom: spaceBelow }}
      >
        <GestureDetector touchAction="pan-y" gesture={Gesture.Race(drag, swipe)}>
          <View collapsable={false}>
            <WeekBody
              // Its parts keep their times as written, until the 12- or 24-hour habit changes.
              key={formatTime(13 * 60)}
              layout={layout}
              now={now}
              scrollY={scrollY}
              daysStyle={slide}
              onPressEvent={ifTapped(onPressEvent)}
              onPressSlot={ifTapped(onPressSlot)}
              {...rest}
            >
              {onMove ? <DragPreview target={target} layout={layout} /> : null}
            </WeekBody>
          </View>
        </GestureDetector>
      </Animated.ScrollView>
      {isCrowded ? (
        <Text size="caption" color="muted" style={[styles.hint, { marginRight: bottomSpace }]}>
          {t('week.crowded')}
        </Text>
      ) : null}
      {hiddenCount > 0 ? (
        <Button
          kind="plain"
          compact
          label={isPeeking ? t('week.hideWeekend') : t('week.hidden', { count: hiddenCount })}
          onPress={() => setWantsWeekend(!isPeeking)}
          style={[styles.weekend, { marginRight: bottomSpace }]}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { paddingVertical: 6, paddingLeft: 12 },
  weekend: { alignSelf: 'flex-start' },
});
