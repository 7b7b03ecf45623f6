import {
  LIMITS,
  MINUTES_PER_DAY,
  cutText,
  isBreakTitle,
  isSharedQuestion,
} from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { joinParts } from '../../util/joinParts';
import {
  formatDate,
  formatDay,
  formatDayAndTimes,
  formatTime,
  formatTimes,
} from '../../util/time/format';
import { describeWeeks } from '../common/dateWording';

const LONGEST_RAW = 160;

export const titleOf = ({ title }) => title || i18n.t('draft.row.noTitle');

function timesOf({ startMin, endMin, period }) {
  if (startMin !== null && endMin !== null) {
    const times = formatTimes({ startMin, endMin });
    return endMin > MINUTES_PER_DAY ? i18n.t('draft.row.nextDay', { times }) : times;
  }
  if (startMin !== null) return `${formatTime(startMin)}–?`;
  if (!period) return i18n.t('draft.row.noTime');
  return i18n.t('draft.row.period', { period: [...new Set(period)].join('–') });
}

export function dayOf({ day, date }, length) {
  if (date) return formatDate(date);
  return day === null ? i18n.t('draft.row.noDay') : formatDay(day, length);
}

/** A row's day and times, as far as they are known. */
export const whenOf = (row, length) => `${dayOf(row, length)} ${timesOf(row)}`;

/** The same with its week, where two rows of a fortnight would look alike. */
export const placeOf = (row) => joinParts(whenOf(row), describeWeeks(row));

export const startOf = ({ day, startMin }) => `${formatDay(day)} ${formatTime(startMin)}`;

const nameEvent = (event) => event && `${titleOf(event)} (${formatDayAndTimes(event)})`;

function comparisonNote({ kind, event, replaces, row, checked }) {
  if (kind) {
    const was =
      event && joinParts(whenOf(event), describeWeeks(event), event.location, event.teacher);
    return i18n.t(`draft.note.${replaces ? 'replaces' : kind}`, { was, title: event?.title });
  }
  return !checked && row.reading && isBreakTitle(row.title) ? i18n.t('draft.note.break') : null;
}

const rawOf = ({ reading }) =>
  reading?.raw &&
  i18n.t('draft.row.raw', { raw: cutText(reading.raw.replace(/\s+/g, ' '), LONGEST_RAW) });

// Doubts that come together are said together, so that a poor photo does not bury its rows.
const SAID_TOGETHER = [
  ['words', ['title', 'location']],
  ['place', ['day', 'startMin', 'endMin']],
  ['place', ['day', 'startMin']],
  ['place', ['day', 'endMin']],
  ['times', ['startMin', 'endMin']],
];

const shortened = (doubts) =>
  SAID_TOGETHER.reduce(
    (left, [name, parts]) =>
      parts.every((part) => left.includes(part))
        ? [name, ...left.filter((doubt) => !parts.includes(doubt))]
        : left,
    doubts,
  );

/**
 * What there is to say about a row, worst first: `[{ tone, text }]`. `said` names the errors and
 * doubts that are already put in words near the row.
 */
export function notesOf(entry, { withRaw, said = [] }) {
  const { errors, doubts, clash, overlap, spelling, checked } = entry;
  const unsaid = (codes) => codes.filter((code) => !said.includes(code));
  const values = {
    limit: LIMITS.title,
    spelling,
    clash: nameEvent(clash),
    overlap: overlap && titleOf(overlap),
  };
  const notes = [
    ...unsaid(errors).map((code) => ({
      tone: checked && !isSharedQuestion(code) ? 'error' : 'muted',
      text: i18n.t([`draft.error.${code}`, 'problems.invalid'], values),
    })),
    ...shortened(checked ? unsaid(doubts) : []).map((doubt) => ({
      tone: 'warning',
      text: i18n.t(`draft.doubt.${doubt}`, values),
    })),
    {
      tone: 'muted',
      text: clash && !(checked && doubts.includes('clash')) && i18n.t('draft.doubt.clash', values),
    },
    { tone: 'muted', text: comparisonNote(entry) },
    { tone: 'muted', text: withRaw && rawOf(entry.row) },
  ];
  return notes.filter(({ text }) => text);
}

export const TITLE_DOUBTS = ['title', 'spelling'];

export const hasOnlyTitleDoubts = ({ doubts }) =>
  doubts.every((doubt) => TITLE_DOUBTS.includes(doubt));

export function tickOf(entries) {
  const ticked = entries.filter(({ checked }) => checked).length;
  return ticked === entries.length || (ticked > 0 && 'mixed');
}

export const STATE_TONES = {
  ready: 'success',
  check: 'warning',
  fix: 'error',
  waiting: 'warning',
  skipped: 'muted',
};
