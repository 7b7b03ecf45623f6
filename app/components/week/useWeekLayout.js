import { lanesByWeekday, layoutWeek } from '@weekly-timetable/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../util/joinParts';
import { formatTime, formatTimes } from '../../util/time/format';
import { AXIS_WIDTH } from './TimeAxis';

const RIGHT_MARGIN = 5;
/** The ends of a shift lie too far apart to be read off the axis. */
const LONG_EVENT_MIN = 4 * 60;

function detailsInDay(occurrence, t) {
  const { location, teacher, note, cancelled, changed } = occurrence;
  const status = cancelled ? t('week.cancelled') : changed && t('week.changed');
  return [joinParts(status, formatTimes(occurrence), location, teacher), note];
}

function detailsInWeek(occurrence, isRoomy) {
  const showsTimes = isRoomy || occurrence.endMin - occurrence.startMin >= LONG_EVENT_MIN;
  return [occurrence.location, occurrence.teacher, showsTimes && formatTimes(occurrence)];
}

/**
 * `layoutWeek` for a grid that is `width` wide with its axis, in the app's words. Its `wordingKey`
 * changes with the language and the 12- or 24-hour habit.
 */
export function useWeekLayout(timetable, dates, options) {
  const { width, openDate, hourHeight, heightToFill, textScale } = options;
  const { t, i18n } = useTranslation();
  const lanes = useMemo(() => lanesByWeekday(timetable), [timetable]);
  const dateList = dates.join();
  const wordingKey = `${i18n.language} ${formatTime(13 * 60)}`;

  return useMemo(() => {
    const layout = layoutWeek(timetable, dateList.split(','), {
      lanes,
      openDate,
      hourHeight,
      heightToFill,
      textScale,
      width: width - AXIS_WIDTH - RIGHT_MARGIN,
      detailsOf: openDate ? (occurrence) => detailsInDay(occurrence, t) : detailsInWeek,
    });
    return { ...layout, wordingKey };
  }, [
    timetable,
    dateList,
    lanes,
    width,
    openDate,
    hourHeight,
    heightToFill,
    textScale,
    t,
    wordingKey,
  ]);
}
