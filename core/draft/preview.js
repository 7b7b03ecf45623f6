import { groupBy } from '../collections.js';
import { likelySpellings } from '../spelling/suggestions.js';
import { subjectKey } from '../text.js';
import { LIMITS } from '../timetable/schema.js';
import { byWeekOrder } from '../timetable/week.js';
import { previewBackup } from './backup.js';
import { PROBABLY_THERE, decideRows, previewDates } from './decide.js';
import { findChoices } from './choices.js';
import { chooseDestination } from './destination.js';
import { meetingFinder } from './meetings.js';
import { periodsOf } from './periods.js';
import { isPlaced, isSharedQuestion, rowDoubts } from './problems.js';
import { isRead, previewPages } from './reading.js';

/**
 * @typedef {object} Entry A draft's row, as the preview judges it.
 * @property {object} row
 * @property {object} lesson The row as it would be saved, in the target's dates. One of a
 *   subject that the target has takes its colour, and names the series that it `joins`.
 * @property {'ready' | 'check' | 'fix' | 'waiting' | 'skipped'} state
 * @property {boolean} checked
 * @property {boolean} placed Its day and times are valid.
 * @property {string[]} errors What blocks Save, such as `title.required`.
 * @property {string[]} doubts What the user is asked about before Save.
 * @property {'same' | 'similar' | 'elsewhere' | 'repeat' | null} kind How it resembles `event`;
 *   a `repeat` is also in an earlier photo.
 * @property {object} [event] The target's event that it resembles.
 * @property {boolean} replaces Save moves that event, and adds none.
 * @property {object} [clash] An event of the target at the same time.
 * @property {object} [overlap] Another row of a photo at the same time.
 * @property {string} [spelling] The likelier spelling of its title.
 */

// Repeating lessons by week and weekday, and then one-offs by date.
const byPlace = (a, b) =>
  (a.date === b.date ? 0 : (a.date ?? '') < (b.date ?? '') ? -1 : 1) ||
  (a.weeks?.[0] ?? 0) - (b.weeks?.[0] ?? 0) ||
  byWeekOrder(a, b) ||
  (a.period?.[0] ?? 0) - (b.period?.[0] ?? 0);

function groupSubjects(rows, findsMisreadings) {
  const groups = groupBy(rows, (row) => `${row.timetable} ${subjectKey(row.title)}`);
  const subjects = [...groups].map(([key, same]) => ({
    key,
    title: same[0].title,
    timetable: same[0].timetable,
    rows: same.sort(byPlace),
  }));
  const spellings = findsMisreadings ? likelySpellings(subjects) : new Map();
  return subjects.map((subject) => ({ ...subject, spelling: spellings.get(subject.title) }));
}

function stateOf({ checked, errors, doubts }) {
  if (!checked) return 'skipped';
  if (errors.length) return errors.every(isSharedQuestion) ? 'waiting' : 'fix';
  return doubts.length ? 'check' : 'ready';
}

/**
 * Where a subject is listed: unreadable, then doubted, then plain, then already there. It goes by
 * the reading and not by the state, so that a row stays under the finger when it is put right.
 */
function rankOf(entries) {
  if (entries.every(({ kind }) => kind === 'same')) return 3;
  if (entries.some(({ row }) => row.reading?.error || !row.title)) return 0;
  return entries.some(({ row, spelling }) => spelling || row.reading?.doubts.length) ? 1 : 2;
}

function findBlocker(entries, included, existing) {
  if (entries.some(({ state }) => state === 'fix')) return 'errors';
  const waiting = entries.find(({ state }) => state === 'waiting');
  if (waiting) return waiting.errors[0] === 'needsWeek' ? 'needsWeek' : 'needsTimes';
  const checked = entries.filter((entry) => entry.checked);
  // An empty timetable in a backup is still worth restoring.
  if (!included.length || (included.length === 1 && entries.length && !checked.length)) {
    return 'nothingChecked';
  }
  const added = groupBy(
    checked.filter(({ replaces }) => !replaces),
    ({ row }) => row.timetable,
  );
  const sizeOf = (index) =>
    (added.get(index)?.length ?? 0) + (index === included[0] ? existing.length : 0);
  return included.some((index) => sizeOf(index) > LIMITS.events) ? 'tooManyEvents' : null;
}

/** Everything that the preview shows and that Save acts on, for a draft on this `device`. */
export function previewDraft(draft, device) {
  const { included, target, room, canChoose } = chooseDestination(draft, device);
  const existing = target?.events ?? [];
  const isPhoto = draft.source === 'photo';
  const wasRead = isRead(draft);
  const includes = new Set(included);
  const rows = draft.rows.filter(({ timetable }) => includes.has(timetable));
  const { today } = device;
  const offered = {
    ...draft.timetables[included[0]],
    ...(wasRead && { periods: periodsOf(draft) }),
  };
  // Several timetables are each saved whole, so no lesson meets other dates.
  const dates = included.length === 1 ? previewDates(draft, offered, target, today) : null;
  const decided = decideRows(rows, { offered, dates, existing, today });
  const checked = decided.filter((entry) => entry.checked);

  const replaced = new Set(checked.filter(({ replaces }) => replaces).map(({ event }) => event));
  const staying = existing.filter((event) => !replaced.has(event));
  const clashOf = meetingFinder(staying, dates?.calendar, today);
  const read = wasRead
    ? checked.filter(({ row }) => isPlaced(row)).map(({ lesson }) => lesson)
    : [];
  // Weeks A and B do not meet, whichever of them it turns out to be now.
  const anyRotation = { rotation: { weeks: 2, start: today } };
  const overlapOf = meetingFinder(read, { ...anyRotation, ...dates?.calendar }, today);

  const decisions = new Map(decided.map((entry) => [entry.row, entry]));
  const subjects = groupSubjects(rows, isPhoto).map(({ rows: same, spelling, ...subject }) => {
    const entries = same.map((row) => {
      const entry = decisions.get(row);
      const placed = isPlaced(row);
      const isDouble = PROBABLY_THERE.includes(entry.kind) && !entry.replaces;
      const clash = placed && !isDouble ? clashOf(entry.lesson) : undefined;
      const overlap = placed ? overlapOf(entry.lesson) : undefined;
      const doubts = rowDoubts(row, { isRead: wasRead, spelling, overlap, clash, isDouble });
      const state = stateOf({ ...entry, doubts });
      return { ...entry, placed, clash, overlap, spelling, doubts, state };
    });
    const asks = entries.some(({ checked, doubts }) => checked && doubts.includes('spelling'));
    const rank = rankOf(entries);
    return { ...subject, entries, rank, spelling: asks ? spelling : undefined };
  });
  subjects.sort((a, b) => a.rank - b.rank);

  const entries = subjects.flatMap((subject) => subject.entries);
  const counts = { ready: 0, check: 0, fix: 0, waiting: 0, skipped: 0 };
  for (const { state } of entries) counts[state]++;
  const newTimetables = included.length - (target ? 1 : 0);
  return {
    target,
    canChoose,
    included,
    room,
    subjects,
    entries,
    staying,
    offered,
    dates,
    choices: findChoices(entries),
    ...previewPages(draft),
    counts,
    blocker:
      wasRead && !entries.length ? 'nothingChecked' : findBlocker(entries, included, existing),
    backup: previewBackup(draft, device),
    needsPurchase: newTimetables > device.timetablesLeft,
  };
}

/**
 * The subjects with a doubt about what was read from a photo, each with those rows' `ids`.
 * They start at the subject of the row `fromId` and go round, so that a check can be carried on.
 */
export function doubtedSubjects({ subjects }, fromId) {
  const holdsRow = ({ entries }) => entries.some(({ row }) => row.id === fromId);
  const at = Math.max(0, subjects.findIndex(holdsRow));
  return [...subjects.slice(at), ...subjects.slice(0, at)].flatMap(({ key, entries }) => {
    const doubted = entries.filter(
      ({ row, state, doubts }) =>
        state === 'check' &&
        doubts.some((doubt) => (row.reading ? doubt !== 'choice' : doubt === 'night')),
    );
    return doubted.length ? [{ key, ids: doubted.map(({ row }) => row.id) }] : [];
  });
}

/** Whether Save has something to show first, so that nothing doubtful is saved unseen. */
export const needsCheck = (preview) =>
  [doubtedSubjects(preview), preview.choices, preview.warnings, preview.unused].some(
    ({ length }) => length > 0,
  );

/** The next row to look at after `afterId`, errors before doubts, going round at the end. */
export function nextProblem({ entries }, afterId) {
  const at = entries.findIndex(({ row }) => row.id === afterId);
  const others = [...entries.slice(at + 1), ...entries.slice(0, Math.max(at, 0))];
  return (
    others.find(({ state }) => state === 'fix') ?? others.find(({ state }) => state === 'check')
  );
}
