import { createSelector } from '@reduxjs/toolkit';
import {
  DAYS,
  WIDGET_NUMBER_MARK,
  addDays,
  agendaBetween,
  datesToName,
  toDateText,
} from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { joinParts } from '../../util/joinParts';
import { formatDate, formatDay, formatTime } from '../../util/time/format';
import { selectReminderSettings, selectRemindingTimetables } from '../reminders/selectors';
import { selectActiveTimetable } from '../timetables';

const DAYS_AHEAD = { usual: 27, crowded: 2 };
// With more than this in the next few days, four weeks of them would make every save slow.
const CROWDED_EVENTS = 100;

/** A message with one slot, looked up once however often it is filled. */
function wordsWith(key, slot) {
  const text = i18n.t(key, { [slot]: WIDGET_NUMBER_MARK });
  return (value) => text.replace(WIDGET_NUMBER_MARK, value);
}

function describeWeekdays() {
  const nextWeek = wordsWith('widgets.nextWeek', 'day');
  return DAYS.map((day) => ({
    name: formatDay(day, 'long'),
    short: formatDay(day),
    nextWeek: nextWeek(formatDay(day)),
  }));
}

const describeHour = (_, hour) => formatTime(hour * 60 + 59).replace('59', WIDGET_NUMBER_MARK);

function describeEvents(agenda, today) {
  const until = wordsWith('widgets.until', 'time');
  const dateTexts = new Map(datesToName(agenda, today).map((date) => [date, formatDate(date)]));
  return agenda.map(
    ({ occurrence: { title, location, whose, color, date, startMin, endMin }, start, end }) => ({
      title,
      location: whose ? joinParts(whose, location) : location,
      color,
      start,
      end,
      dateText: dateTexts.get(date),
      startText: formatTime(startMin),
      untilText: until(formatTime(endMin)),
    }),
  );
}

function comingDays({ timetable, reminding, settings }, today) {
  const others = reminding.filter(({ id }) => id !== timetable?.id);
  const ahead = (days) => {
    const until = addDays(today, days);
    return { until, agenda: timetable && agendaBetween(timetable, settings, today, until, others) };
  };
  const near = ahead(DAYS_AHEAD.crowded);
  return near.agenda?.length > CROWDED_EVENTS ? near : ahead(DAYS_AHEAD.usual);
}

/** All that a snapshot is taken from. `settings` hold this device's pause and skips. */
export const selectWidgetSources = createSelector(
  [selectActiveTimetable, selectRemindingTimetables, selectReminderSettings],
  (timetable, reminding, settings) => ({ timetable, reminding, settings }),
);

/** @returns {WidgetSnapshot} */
export function takeSnapshot(sources, now) {
  const today = toDateText(now);
  const { until, agenda } = comingDays(sources, today);
  const hasEvents = sources.timetable?.events.length > 0;
  return {
    words: {
      next: i18n.t('widgets.next'),
      noSchedule: i18n.t('widgets.noSchedule'),
      noEvents: i18n.t(hasEvents ? 'widgets.nothingAhead' : 'widgets.noEvents'),
      freeDay: i18n.t('widgets.freeDay'),
      dayDone: i18n.t('widgets.dayDone'),
      more: i18n.t('widgets.more', { number: WIDGET_NUMBER_MARK }),
      after: i18n.t('widgets.after', { time: WIDGET_NUMBER_MARK }),
      outdated: i18n.t('widgets.outdated'),
    },
    weekdays: describeWeekdays(),
    hours: Array.from({ length: 24 }, describeHour),
    until,
    events: agenda ? describeEvents(agenda, today) : null,
  };
}

export const snapshotOfState = (state) => takeSnapshot(selectWidgetSources(state), new Date());
