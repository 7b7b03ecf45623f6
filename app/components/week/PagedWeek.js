import {
  addDays,
  datesOfWeek,
  isWeekend,
  occurrencesBetween,
  shownDays,
  termWeekOn,
  toDateText,
  weekdayOn,
} from '@weekly-timetable/core';
import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { TOUCH_SIZE } from '../../context/theme';
import { useNow } from '../../util/time/useNow';
import Button from '../ui/Button';
import Measured from './Measured';
import ScrollingWeek from './ScrollingWeek';
import TermNotice from './TermNotice';
import WeekBar from './WeekBar';

/**
 * A timetable on real dates, filling its parent. It opens on the week of `initialDate` or of
 * today, turns to other weeks, and opens one day at full width.
 * - `onPressEvent(occurrence)` and `onPressSlot({ day, date, startMin, endMin })` report taps. With
 *   `repeats`, a quick second tap counts too.
 * - With `onMove(occurrence, { day, date, startMin, endMin })`, blocks can be dragged.
 * - `onPressLetter(date)` reports a tap on the week's letter.
 * - `ref.current.date` is the open day, or a date of the week that is shown.
 * - `bottomSpace` is left free under the last hour, and `afterTerm` is a button's props, to offer
 *   in the weeks after the term.
 */
export default function PagedWeek({
  ref,
  timetable,
  initialDate = null,
  bottomSpace = 0,
  afterTerm,
  ...rest
}) {
  const { t } = useTranslation();
  const now = useNow();
  const firstDay = useSelector((state) => state.settings.firstDay);
  // With no date chosen, the week follows the clock.
  const [chosenDate, setChosenDate] = useState(initialDate);
  const [isOneDay, setOneDay] = useState(false);
  const [wantsWeekend, setWantsWeekend] = useState(false);
  // Another timetable starts afresh. A `key` would do that too, but by rebuilding every view.
  const [shownId, setShownId] = useState(timetable.id);
  if (shownId !== timetable.id) {
    setShownId(timetable.id);
    setChosenDate(initialDate);
    setOneDay(false);
    setWantsWeekend(false);
  }

  const today = toDateText(now);
  const date = chosenDate ?? today;
  const week = datesOfWeek(date, shownDays(firstDay));
  const hiddenCount = timetable.hideWeekend
    ? occurrencesBetween(timetable, week[0], week[6]).filter(({ day }) => isWeekend(day)).length
    : 0;
  const isPeeking = hiddenCount > 0 && wantsWeekend;
  const isShown = (each) => !timetable.hideWeekend || isPeeking || !isWeekend(weekdayOn(each));
  const dates = week.filter(isShown);
  const shownDate = dates.find((each) => each >= date) ?? dates.at(-1);
  const openDate = isOneDay ? shownDate : undefined;
  useImperativeHandle(ref, () => ({ date: shownDate }), [shownDate]);

  const turnTo = useLatestCallback((next) => setChosenDate(next === today ? null : next));
  const turn = useLatestCallback((step) => {
    let next = addDays(openDate ?? date, isOneDay ? step : 7 * step);
    while (isOneDay && !isShown(next)) next = addDays(next, step);
    turnTo(next);
  });
  function toggleDay(tapped) {
    setOneDay(tapped !== openDate);
    turnTo(tapped);
  }

  const spaceBelow = Math.max(0, bottomSpace - (hiddenCount > 0 ? TOUCH_SIZE : 0));

  return (
    <View style={styles.fill}>
      <WeekBar
        from={dates[0]}
        until={dates.at(-1)}
        number={(isOneDay ? [openDate] : dates)
          .map((each) => termWeekOn(timetable, each))
          .findLast(Boolean)}
        today={today}
        date={openDate ?? date}
        isOneDay={isOneDay}
        isPresent={isOneDay ? date === today : week.includes(today)}
        onTurn={turn}
        onPick={turnTo}
        onOneDay={setOneDay}
      />
      <TermNotice
        timetable={timetable}
        week={week}
        today={today}
        afterTerm={afterTerm}
        onPick={turnTo}
      />
      <Measured style={styles.fill}>
        {(area) => (
          <ScrollingWeek
            timetable={timetable}
            dates={dates}
            openDate={openDate}
            now={now}
            area={area}
            spaceBelow={spaceBelow}
            onStep={turn}
            onPick={turnTo}
            onPressDate={toggleDay}
            {...rest}
          />
        )}
      </Measured>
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
  weekend: { alignSelf: 'flex-start' },
});
