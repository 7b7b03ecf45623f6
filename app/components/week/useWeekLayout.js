import { lanesByWeekday, layoutWeek } from '@weekly-timetable/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../util/joinParts';
import { formatTimes } from '../../util/time/format';
import { AXIS_WIDTH } from './TimeAxis';

const RIGHT_MARGIN = 5;
/** The ends of a shift lie too far apart to be read off the axis. */
const LONG_EVENT_MIN = 4 * 60;

/** `layoutWeek` for a grid that is `width` wide with its axis, in the app's words. */
export function useWeekLayout(timetable, dates, { width, ...options }) {
  const { t } = useTranslation();
  const lanes = useMemo(() => lanesByWeekday(timetable), [timetable]);

  function detailsOf(occurrence, isRoomy) {
    const { location, teacher, note, cancelled, changed } = occurrence;
    const status = cancelled ? t('week.cancelled') : changed && t('week.changed');
    if (options.openDate) {
      return [joinParts(status, formatTimes(occurrence), location, teacher), note];
    }
    const showsTimes = isRoomy || occurrence.endMin - occurrence.startMin >= LONG_EVENT_MIN;
    return [location, teacher, showsTimes && formatTimes(occurrence)];
  }

  const daysWidth = width - AXIS_WIDTH - RIGHT_MARGIN;
  return layoutWeek(timetable, dates, { ...options, lanes, detailsOf, width: daysWidth });
}
