import { groupBy } from '../collections.js';
import { subjectKey } from '../text.js';
import { LIMITS } from '../timetable/schema.js';
import { byWeekOrder } from '../timetable/week.js';
import { previewBackup } from './backup.js';
import { pairWithEvents } from './compare.js';
import { chooseDestination } from './destination.js';
import { overlapFinder } from '../timetable/overlap.js';
import { isPlaced, isSharedQuestion, rowDoubts, rowErrors } from './problems.js';
import { findRepeats } from './repeats.js';
import { likelySpellings } from '../spelling/suggestions.js';

/**
 * @typedef {object} Entry A draft's row, as the preview judges it.
 * @property {object} row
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

const byPlace = (a, b) => byWeekOrder(a, b) || (a.period?.[0] ?? 0) - (b.period?.[0] ?? 0);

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

const PROBABLY_THERE = ['same', 'similar', 'repeat'];

function decideRows(rows, existing) {
  // A repeat would pass for some other lesson of its subject.
  const repeats = findRepeats(rows);
  const comparable = rows.filter((row) => isPlaced(row) && !repeats.has(row));
  const pairs = pairWithEvents(comparable, existing);
  return rows.map((row) => {
    const { kind = repeats.has(row) ? 'repeat' : null, event } = pairs.get(row.id) ?? {};
    const checked = row.checked ?? !PROBABLY_THERE.includes(kind);
    const replaces = checked && Boolean(event) && row.replace === event.id;
    return { row, kind, event, checked, replaces, errors: rowErrors(row) };
  });
}

function findBlocker(entries, included, existing) {
  if (entries.some(({ state }) => state === 'fix')) return 'errors';
  if (entries.some(({ state }) => state === 'waiting')) return 'needsTimes';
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
  const includes = new Set(included);
  const rows = draft.rows.filter(({ timetable }) => includes.has(timetable));
  const decided = decideRows(rows, existing);
  const checked = decided.filter((entry) => entry.checked);

  const replaced = new Set(checked.filter(({ replaces }) => replaces).map(({ event }) => event));
  const staying = existing.filter((event) => !replaced.has(event));
  const clashOf = overlapFinder(staying);
  const overlapOf = overlapFinder(isPhoto ? checked.map(({ row }) => row).filter(isPlaced) : []);

  const decisions = new Map(decided.map((entry) => [entry.row, entry]));
  const subjects = groupSubjects(rows, isPhoto).map(({ rows: same, spelling, ...subject }) => {
    const entries = same.map((row) => {
      const entry = decisions.get(row);
      const placed = isPlaced(row);
      const isDouble = PROBABLY_THERE.includes(entry.kind) && !entry.replaces;
      const clash = placed && !isDouble ? clashOf(row) : undefined;
      const overlap = placed ? overlapOf(row) : undefined;
      const doubts = rowDoubts(row, { isPhoto, spelling, overlap, clash, isDouble });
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
    counts,
    blocker: findBlocker(entries, included, existing),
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
      ({ row, state, doubts }) => state === 'check' && (row.reading || doubts.includes('night')),
    );
    return doubted.length ? [{ key, ids: doubted.map(({ row }) => row.id) }] : [];
  });
}

/** The next row to look at after `afterId`, errors before doubts, going round at the end. */
export function nextProblem({ entries }, afterId) {
  const at = entries.findIndex(({ row }) => row.id === afterId);
  const others = [...entries.slice(at + 1), ...entries.slice(0, Math.max(at, 0))];
  return (
    others.find(({ state }) => state === 'fix') ?? others.find(({ state }) => state === 'check')
  );
}
