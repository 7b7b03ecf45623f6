import { pick } from '../collections.js';
import { addDays, mondayOf, weekdayOn } from '../dates/days.js';
import { cleanText, subjectKey } from '../text.js';
import { MINUTES_PER_DAY } from '../timetable/week.js';
import { withAnswers } from './bells.js';
import { appendRows, subjectColors } from './create.js';
import { withDoublesJoined } from './doubles.js';
import { movingBells, onBells } from './followBells.js';
import { afternoonTimes, canShiftTimes, mayEndNextDay, shiftedDay, shiftedTimes } from './moves.js';
import {
  addCell,
  addUnused,
  appendReadRows,
  appendReading,
  inCellOf,
  isRead,
  toDraftRows,
} from './reading.js';
import { keepingRepeats } from './repeats.js';
import { reread } from './reread.js';
import { stepsOf } from './steps.js';

const TIME_FIELDS = ['startMin', 'endMin'];

const othersInTimetable = (draft, row) =>
  draft.rows.filter((other) => other.id !== row.id && other.timetable === row.timetable);

/** Rows with no title are not one subject: each was a different cell that could not be read. */
export function othersOfSubject(draft, row) {
  const key = subjectKey(row.title);
  return othersInTimetable(draft, row).filter(({ title }) => key && subjectKey(title) === key);
}

/** Equal for rows under one heading of a photo's time axis. */
function timeHeadingOf({ pages }, { reading }) {
  const table = pages?.[reading?.photoId]?.table;
  const steps = stepsOf(table, reading?.box);
  return steps && `${reading.photoId} ${table.layout === 'daysDown' ? steps.across : steps.down}`;
}

/** Those with the same times. Where neither time nor period was read, those under the same heading. */
export function othersOfPeriod(draft, row) {
  const isUnread = row.startMin === null && row.period === null;
  if (isUnread && !timeHeadingOf(draft, row)) return [];
  const periodOf = (each) => (isUnread ? timeHeadingOf(draft, each) : row.period && each.period);
  const timesOf = (each) => `${periodOf(each)} ${each.startMin} ${each.endMin}`;
  return othersInTimetable(draft, row).filter((other) => timesOf(other) === timesOf(row));
}

function changeRows(draft, ids, changesOf) {
  const chosen = new Set(ids);
  const rows = draft.rows.map((row) => (chosen.has(row.id) ? { ...row, ...changesOf(row) } : row));
  return { ...draft, rows };
}

const settling = (row, doubts) => ({ settled: [...new Set([...row.settled, ...doubts])] });

/**
 * A field that the person has set is no longer in doubt, and no longer follows the bells. A one-off
 * that is given another day stays in its week.
 */
function setting(row, fields) {
  const setsTime = TIME_FIELDS.some((field) => field in fields);
  return {
    ...fields,
    ...(row.date &&
      fields.day && { date: fields.date ?? addDays(row.date, fields.day - weekdayOn(row.date)) }),
    ...settling(row, Object.keys(fields)),
    typed: [...new Set([...row.typed, ...Object.keys(fields)])],
    timedByBells: row.timedByBells && !setsTime,
  };
}

/** In a photo a renamed row takes its new subject's colour; a subject renamed whole keeps its own. */
function colorAfterRename(draft, ids, title) {
  const renamed = draft.rows.find(({ id }) => id === ids[0]);
  const chosen = new Set(ids);
  const rest = draft.rows.filter(({ id }) => !chosen.has(id));
  const keys = [renamed.title, title].map(subjectKey);
  const meetsOthers = rest.some((row) => keys.includes(subjectKey(row.title)));
  return meetsOthers ? subjectColors(rest)(title) : renamed.color;
}

function setFields(draft, { ids, fields }) {
  const recolors = isRead(draft) && 'title' in fields && ids.length > 0;
  const color = recolors && { color: colorAfterRename(draft, ids, fields.title) };
  return changeRows(draft, ids, (row) => ({ ...setting(row, fields), ...color }));
}

const settle = (draft, { ids, doubts }) => changeRows(draft, ids, (row) => settling(row, doubts));

/** What the row editor hands back: one step, however many rows it reaches. */
function correct(draft, { id, fields, seenDoubts = [], wholeSubject, wholePeriod }) {
  const row = draft.rows.find((candidate) => candidate.id === id);
  const idsOf = (rows) => rows.map((other) => other.id);
  const { title, ...rest } = fields;
  let next = setFields(settle(draft, { ids: [id], doubts: seenDoubts }), {
    ids: [id],
    fields: rest,
  });
  if (title !== undefined) {
    const ids = [id, ...(wholeSubject ? idsOf(othersOfSubject(draft, row)) : [])];
    next = setFields(next, { ids, fields: { title } });
  }
  if (wholePeriod) {
    const times = pick({ ...row, ...fields }, TIME_FIELDS);
    next = setFields(next, { ids: idsOf(othersOfPeriod(draft, row)), fields: times });
    next = movingBells(draft, next);
  }
  return next;
}

/** What the check of all doubts hands back: the titles typed over, and the doubts that were shown. */
function confirm(draft, { renames, seen }) {
  const settled = changeRows(draft, Object.keys(seen), (row) => settling(row, seen[row.id]));
  return renames.reduce(
    (next, { ids, title }) => setFields(next, { ids, fields: { title } }),
    settled,
  );
}

function addRow(draft, { timetable, fields }) {
  const colorOf = subjectColors(
    draft.rows.filter((row) => row.timetable === timetable),
    [{ title: '', ...fields }],
  );
  return appendRows(draft, [
    { ...fields, ...onBells(fields, draft.bells), timetable, color: colorOf(fields.title ?? '') },
  ]);
}

/** Makes a line of `text` in a row's cell a lesson of its own. */
function splitRow(draft, { id, text }) {
  const host = draft.rows.find((row) => row.id === id);
  const [own] = toDraftRows([{ ...text, doubts: ['title'] }], host.reading.photoId);
  const shortened = ['title', 'location', 'teacher']
    .filter((field) => host[field]?.includes(text.title))
    .map((field) => [field, cleanText(host[field].replace(text.title, ''))])
    .filter(([field, rest]) => rest || field !== 'title');
  const next = changeRows(draft, [id], (row) => setting(row, Object.fromEntries(shortened)));
  return appendReadRows(next, [{ ...own, ...inCellOf(host, own.reading) }]);
}

/** Of the parallel options `ids`, only those that are `taken` stay checked. */
const choose = (draft, { ids, taken }) =>
  changeRows(draft, ids, (row) =>
    taken.includes(row.id) ? settling(row, ['choice']) : { checked: false },
  );

/** Starts a two-week rotation in which `date` lies in `week`. */
function setWeek(draft, { date, week }) {
  const start = addDays(mondayOf(date), 7 * (1 - week));
  const rotation = { weeks: 2, start, skipsHolidays: false };
  return setTimetable(draft, { index: 0, fields: { rotation } });
}

const setTimetable = (draft, { index, fields }) => ({
  ...draft,
  timetables: draft.timetables.map((each, at) => (at === index ? { ...each, ...fields } : each)),
});

const CORRECTIONS = {
  setFields,
  settle,
  correct,
  confirm,
  addRow,
  addCell,
  addPhoto: appendReading,
  addUnused,
  reread,
  splitRow,
  setTimes: (draft, times) => withAnswers(setFields(draft, times)),
  choose,
  setWeek,
  check: (draft, { ids, checked }) => changeRows(draft, ids, () => ({ checked })),
  // It names the event, so that with another target the choice reaches no other event.
  replace: (draft, { ids, eventId }) =>
    changeRows(draft, ids, () => ({ replace: eventId, checked: eventId ? true : null })),
  shiftDays: (draft, { ids, days }) =>
    changeRows(draft, ids, (row) => setting(row, shiftedDay(row, days))),
  shiftTimes: (draft, { ids, minutes }) =>
    movingBells(
      draft,
      changeRows(
        draft,
        ids,
        (row) => canShiftTimes(row, minutes) && setting(row, shiftedTimes(row, minutes)),
      ),
    ),
  toAfternoon: (draft, { ids }) =>
    movingBells(
      draft,
      changeRows(draft, ids, (row) => setting(row, afternoonTimes(row) ?? {})),
    ),
  toNextDay: (draft, { ids }) =>
    changeRows(
      draft,
      ids,
      (row) => mayEndNextDay(row) && setting(row, { endMin: row.endMin + MINUTES_PER_DAY }),
    ),
  keepDates: (draft, { keeps }) => ({ ...draft, keepsDates: keeps }),
  setBells: (draft, { bells }) => withAnswers({ ...draft, bells }),
  setLength: (draft, { minutes }) => withAnswers({ ...draft, lessonMin: minutes }),
  joinDoubles: (draft, { runs }) => ({ ...draft, rows: withDoublesJoined(draft.rows, runs) }),
  restoreSettings: (draft, { restores }) => ({ ...draft, restoresSettings: restores }),
  setTarget: (draft, { target }) => ({ ...draft, target }),
  setTimetable,
};

/** A correction is plain data: its `type` names one of the functions above, the rest is its input. */
export const correctDraft = (draft, correction) =>
  keepingRepeats(draft, CORRECTIONS[correction.type](draft, correction));
