import { DAYS, WIDGET_COUNT_MARK, byWeekOrder, pick } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { formatDay, formatTime } from '../../util/time/format';

const describeEvent = (event) => ({
  ...pick(event, ['title', 'location', 'color', 'startMin', 'endMin']),
  start: formatTime(event.startMin),
});

const describeDay = (day, events) => ({
  name: formatDay(day, 'long'),
  short: formatDay(day),
  nextWeek: i18n.t('widgets.nextWeek', { day: formatDay(day) }),
  events: events
    .filter((event) => event.day === day)
    .sort(byWeekOrder)
    .map(describeEvent),
});

/** The whole week in the user's language, so that a widget can turn over without the app. */
export const takeSnapshot = (timetable) => ({
  words: {
    next: i18n.t('widgets.next'),
    noSchedule: i18n.t('widgets.noSchedule'),
    noEvents: i18n.t('widgets.noEvents'),
    freeDay: i18n.t('widgets.freeDay'),
    dayDone: i18n.t('widgets.dayDone'),
    more: i18n.t('widgets.more', { number: WIDGET_COUNT_MARK }),
    outdated: i18n.t('widgets.outdated'),
  },
  days: timetable ? DAYS.map((day) => describeDay(day, timetable.events)) : null,
});
