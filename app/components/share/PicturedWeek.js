import {
  FORMATS,
  dayPartsBetween,
  datesOfWeek,
  fileFormatOf,
  isWeekend,
  rotationWeekOn,
  shownDays,
  usualWeek,
  weekLetter,
  weekdayOn,
} from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSettings } from '../../store/settings';
import { joinParts } from '../../util/joinParts';
import { formatDateRange } from '../../util/time/format';
import Text from '../ui/Text';
import WeekGrid from '../week/WeekGrid';

/**
 * The week of `date` for a picture, or with `usual` that week of the rotation with no dates. The
 * hours in use, counted as `leastHours` or more, share `height`.
 */
export default function PicturedWeek({ timetable: whole, date, usual, width, height, leastHours }) {
  const { t } = useTranslation();
  const { firstDay } = useSelector(selectSettings);
  const timetable = usual
    ? { periods: whole.periods, events: usualWeek(whole, date, usual) }
    : whole;
  const week = datesOfWeek(date, shownDays(firstDay));
  const parts = dayPartsBetween(timetable, week[0], week[6]);
  const hoursInUse =
    Math.ceil(Math.max(0, ...parts.map(({ endMin }) => endMin)) / 60) -
    Math.floor(Math.min(...parts.map(({ startMin }) => startMin)) / 60);
  const cycleWeek = usual ? whole.rotation && usual : rotationWeekOn(timetable, date);
  const isPlain = usual || fileFormatOf([timetable]) === FORMATS[0];
  // The sender's reminders are no part of the picture.
  const events = timetable.events.map((event) => ({ ...event, reminderMode: 'default' }));
  return (
    <View>
      {isPlain && !cycleWeek ? null : (
        <Text bold center allowFontScaling={false}>
          {joinParts(
            cycleWeek && t('week.letter', { letter: weekLetter(cycleWeek) }),
            !usual && formatDateRange(week[0], week[6]),
          )}
        </Text>
      )}
      <WeekGrid
        {...(isPlain
          ? { events, periods: timetable.periods }
          : { timetable: { ...timetable, events }, date })}
        days={shownDays(firstDay, !parts.some((part) => isWeekend(weekdayOn(part.date))))}
        hourHeight={height / Math.max(leastHours, hoursInUse)}
        width={width}
      />
    </View>
  );
}
