import { weakMapMemoize } from '@reduxjs/toolkit';
import { changesOf, minuteOfDate } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { joinParts } from '../../util/joinParts';
import { formatDate, formatTime, formatTimes } from '../../util/time/format';

// What an expanded notification has room for.
const LISTED_ITEMS = 4;
const HOUR = 60;

const t = i18n.getFixedT(null, null, 'reminders');

export function formatDuration(total) {
  const [hours, minutes] = [Math.floor(total / HOUR), total % HOUR];
  if (!hours) return t('duration.minutes', { minutes });
  return t(minutes ? 'duration.both' : 'duration.hours', { hours, minutes });
}

export const formatLead = (lead) =>
  lead === 0 ? t('lead.atStart') : t('lead.before', { duration: formatDuration(lead) });

// A term's hundreds of reminders share a few headlines, and translating is most of a run's time.
const headlineIn = weakMapMemoize((language, title, lead, tomorrow) => {
  if (lead < 0) return t('notification.started', { title });
  if (lead === 0) return t('notification.now', { title });
  if (tomorrow && lead > HOUR) return t('notification.tomorrow', { title });
  return t('notification.soon', { title, duration: formatDuration(lead) });
});

const eventHeadline = ({ event, lead, tomorrow }) =>
  headlineIn(i18n.language, event.title, lead, tomorrow);

/** A few words for each way in which an occurrence differs from its usual self. */
export function describeChanges(occurrence, timetable) {
  const changes = changesOf(occurrence, timetable);
  const { eventId, originalDate, location, teacher } = occurrence;
  const words = {
    date: () => t('change.date', { date: formatDate(originalDate) }),
    time: () => !changes.includes('date') && t('change.time'),
    title: () =>
      t('change.title', { title: timetable.events.find(({ id }) => id === eventId).title }),
    location: () => (location ? t('change.location', { location }) : t('change.noLocation')),
    teacher: () => teacher && t('change.teacher', { teacher }),
  };
  return changes.map((change) => words[change]()).filter(Boolean);
}

/** The room, unless it has changed, and then the changes. */
export const describePlace = (occurrence, timetable) => [
  !changesOf(occurrence, timetable).includes('location') && occurrence.location,
  ...describeChanges(occurrence, timetable),
];

export function summaryLine(events) {
  if (!events.length) return t('notification.summaryNone');
  const [{ title, startMin }] = events;
  return t('notification.summary', { count: events.length, title, time: formatTime(startMin) });
}

function summaryDetail({ timetable, date, events, changes }) {
  const lines = changes.map((change) => {
    const { title, startMin } = change;
    if (change.date !== date)
      return t('change.movedAway', { title, date: formatDate(change.date) });
    const lesson = t('change.lesson', { title, time: formatTime(startMin) });
    const how = change.cancelled ? [t('change.cancelled')] : describeChanges(change, timetable);
    return joinParts(lesson, ...how);
  });
  const end = Math.max(...events.map(({ endMin }) => endMin));
  if (events.length) lines.push(t('notification.summaryEnd', { time: formatTime(end) }));
  return lines.join('\n');
}

function itemWords(item) {
  if (item.kind === 'test') return [t('notification.testTitle'), t('notification.testBody')];
  if (item.kind === 'coverEnds') return [t('notification.openAppTitle')];
  if (item.kind === 'summary') return [summaryLine(item.events), summaryDetail(item)];
  const times = formatTimes(item.event);
  const when = item.tomorrow ? t('notification.tomorrowTimes', { times }) : times;
  return [eventHeadline(item), joinParts(when, ...describePlace(item.event, item.timetable))];
}

/** The `{ title, body }` of a planned reminder. `withNames` says whose timetable each item is. */
export function notificationWords({ items, endsCover }, withNames) {
  const [[title, detail], ...others] = items.slice(0, LISTED_ITEMS).map((item) => {
    const [text, more] = itemWords(item);
    const name = withNames && item.timetable?.name;
    return [name ? t('notification.named', { name, text }) : text, more];
  });
  const lines = [
    // First, since a folded notification shows only its first line.
    endsCover &&
      t(`notification.openApp.${endsCover.reason}`, {
        date: formatDate(endsCover.until),
        time: formatTime(minuteOfDate(new Date(endsCover.until))),
      }),
    detail,
    ...others.map((words) => joinParts(...words)),
  ];
  const more = items.length - 1;
  return {
    title: more ? t('notification.andMore', { title, more }) : title,
    body: lines.filter(Boolean).join('\n'),
  };
}
