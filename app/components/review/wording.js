import {
  EVENT_FIELDS,
  LIMITS,
  cutText,
  isBreakTitle,
  isSharedQuestion,
} from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { formatDay, formatDayAndTimes, formatTime, formatTimes } from '../../util/time/format';

const LONGEST_RAW = 160;

export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export const titleOf = ({ title }) => title || i18n.t('review.row.noTitle');

function timesOf({ startMin, endMin, period }) {
  if (startMin !== null && endMin !== null) return formatTimes({ startMin, endMin });
  if (startMin !== null) return `${formatTime(startMin)}–?`;
  if (!period) return i18n.t('review.row.noTime');
  return i18n.t('review.row.period', { period: [...new Set(period)].join('–') });
}

/** A row's day and times, as far as they are known. */
export const whenOf = (row, length) =>
  `${row.day === null ? i18n.t('review.row.noDay') : formatDay(row.day, length)} ${timesOf(row)}`;

const nameEvent = (event) => event && `${titleOf(event)} (${formatDayAndTimes(event)})`;

function comparisonNote({ kind, event, replaces, row, checked }) {
  if (kind === 'changed') {
    const was = joinParts(formatDayAndTimes(event), event.location);
    return i18n.t(checked && replaces ? 'review.note.replaces' : 'review.note.changed', { was });
  }
  if (kind) return i18n.t(`review.note.${kind}`);
  return !checked && row.reading && isBreakTitle(row.title) ? i18n.t('review.note.break') : null;
}

const rawOf = ({ reading }) =>
  reading?.raw &&
  i18n.t('review.row.raw', { raw: cutText(reading.raw.replace(/\s+/g, ' '), LONGEST_RAW) });

/** Several unsure fields share one line, so that a poor photo does not bury its rows in warnings. */
function wordDoubts(doubts, values) {
  const unsure = doubts.filter((doubt) => EVENT_FIELDS.includes(doubt));
  const word = (doubt) => i18n.t(`review.doubt.${doubt}`, values);
  if (unsure.length < 2) return doubts.map(word);
  const fields = joinParts(...unsure.map((field) => i18n.t(`fields.${field}`)));
  return [
    i18n.t('review.doubt.several', { fields }),
    ...doubts.filter((doubt) => !unsure.includes(doubt)).map(word),
  ];
}

/** Everything there is to say about a row, worst first: `[{ tone, text }]`. */
export function notesOf(entry, { withRaw }) {
  const { errors, doubts, clashes, overlaps, spelling, checked } = entry;
  const values = {
    limit: LIMITS.title,
    spelling,
    clash: nameEvent(clashes[0]),
    overlap: nameEvent(overlaps[0]),
  };
  const notes = [
    ...errors.map((code) => ({
      tone: checked && !isSharedQuestion(code) ? 'error' : 'muted',
      text: i18n.t([`review.error.${code}`, 'problems.invalid'], values),
    })),
    ...wordDoubts(checked ? doubts : [], values).map((text) => ({ tone: 'warning', text })),
    {
      tone: 'muted',
      text:
        clashes.length &&
        !(checked && doubts.includes('clash')) &&
        i18n.t('review.doubt.clash', values),
    },
    { tone: 'muted', text: comparisonNote(entry) },
    { tone: 'muted', text: withRaw && rawOf(entry.row) },
  ];
  return notes.filter(({ text }) => text);
}

export const STATE_TONES = {
  ready: 'success',
  check: 'warning',
  fix: 'error',
  waiting: 'warning',
  skipped: 'muted',
};
