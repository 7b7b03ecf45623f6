import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  DAYS,
  WIDGET_NUMBER_MARK,
  addDays,
  agendaBetween,
  toDateText,
} from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { formatDate, formatDay, formatTime } from '../../util/time/format';
import { selectReminderSettings } from '../reminders/selectors';
import { selectActiveTimetable } from '../timetables';

const DAYS_AHEAD = { usual: 27, crowded: 2 };
// With more than this in the next few days, four weeks of them would make every save slow.
const CROWDED_EVENTS = 100;

const describeWeekday = (day) => ({
  name: formatDay(day, 'long'),
  short: formatDay(day),
  nextWeek: i18n.t('widgets.nextWeek', { day: formatDay(day) }),
});

const describeHour = (_, hour) => formatTime(hour * 60 + 59).replace('59', WIDGET_NUMBER_MARK);

function describeEvents(agenda) {
  const dateText = weakMapMemoize((date) => formatDate(date));
  const untilText = weakMapMemoize((endMin) =>
    i18n.t('widgets.until', { time: formatTime(endMin) }),
  );
  return agenda.map(
    ({ occurrence: { title, location, color, date, startMin, endMin }, start, end }) => ({
      title,
      location,
      color,
      start,
      end,
      dateText: dateText(date),
      startText: formatTime(startMin),
      untilText: untilText(endMin),
    }),
  );
}

function comingDays(timetable, settings, today) {
  const ahead = (days) => {
    const until = addDays(today, days);
    return { until, agenda: timetable && agendaBetween(timetable, settings, today, until) };
  };
  const near = ahead(DAYS_AHEAD.crowded);
  return near.agenda?.length > CROWDED_EVENTS ? near : ahead(DAYS_AHEAD.usual);
}

/**
 * `settings` are this device's pause and skips.
 * @returns {WidgetSnapshot}
 */
export function takeSnapshot(timetable, settings, now) {
  const { until, agenda } = comingDays(timetable, settings, toDateText(now));
  return {
    words: {
      next: i18n.t('widgets.next'),
      noSchedule: i18n.t('widgets.noSchedule'),
      noEvents: i18n.t(timetable?.events.length ? 'widgets.nothingAhead' : 'widgets.noEvents'),
      freeDay: i18n.t('widgets.freeDay'),
      dayDone: i18n.t('widgets.dayDone'),
      more: i18n.t('widgets.more', { number: WIDGET_NUMBER_MARK }),
      after: i18n.t('widgets.after', { time: WIDGET_NUMBER_MARK }),
      outdated: i18n.t('widgets.outdated'),
    },
    weekdays: DAYS.map(describeWeekday),
    hours: Array.from({ length: 24 }, describeHour),
    until,
    events: agenda ? describeEvents(agenda) : null,
  };
}

export const snapshotOfState = (state) =>
  takeSnapshot(selectActiveTimetable(state), selectReminderSettings(state), new Date());
