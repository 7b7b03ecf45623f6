import { i18n } from '../../util/i18n';
import { joinParts } from '../../util/joinParts';
import { formatTime, formatTimes } from '../../util/time/format';

// What an expanded notification has room for.
const LISTED_ITEMS = 4;
const HOUR = 60;

const t = i18n.getFixedT(null, null, 'reminders');

function formatDuration(total) {
  const [hours, minutes] = [Math.floor(total / HOUR), total % HOUR];
  if (!hours) return t('duration.minutes', { minutes });
  return t(minutes ? 'duration.both' : 'duration.hours', { hours, minutes });
}

export const formatLead = (lead) =>
  lead === 0 ? t('lead.atStart') : t('lead.before', { duration: formatDuration(lead) });

function eventHeadline({ event: { title }, lead, tomorrow }) {
  if (lead < 0) return t('notification.started', { title });
  if (lead === 0) return t('notification.now', { title });
  if (tomorrow && lead > HOUR) return t('notification.tomorrow', { title });
  return t('notification.soon', { title, duration: formatDuration(lead) });
}

export function summaryLine(events) {
  const [{ title, startMin }] = events;
  return t('notification.summary', { count: events.length, title, time: formatTime(startMin) });
}

function itemWords(item) {
  if (item.kind === 'test') return [t('notification.testTitle'), t('notification.testBody')];
  if (item.kind === 'summary') {
    const time = formatTime(Math.max(...item.events.map((event) => event.endMin)));
    return [summaryLine(item.events), t('notification.summaryEnd', { time })];
  }
  const times = formatTimes(item.event);
  const when = item.tomorrow ? t('notification.tomorrowTimes', { times }) : times;
  return [eventHeadline(item), joinParts(when, item.event.location)];
}

/** The `{ title, body }` of a planned reminder. `withNames` says whose timetable each item is. */
export function notificationWords({ items, endsCover }, withNames) {
  const [[title, detail], ...others] = items.slice(0, LISTED_ITEMS).map((item) => {
    const [text, more] = itemWords(item);
    const name = withNames && item.timetable?.name;
    return [name ? t('notification.named', { name, text }) : text, more];
  });
  const lines = [detail, ...others.map((words) => joinParts(...words))];
  // First, since a folded notification shows only its first line.
  if (endsCover) lines.unshift(t('notification.openApp'));
  const more = items.length - 1;
  return {
    title: more ? t('notification.andMore', { title, more }) : title,
    body: lines.join('\n'),
  };
}
