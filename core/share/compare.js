import { dequal } from 'dequal/lite';
import { groupBy } from '../collections.js';
import { calendarOf } from '../draft/targetDates.js';
import { subjectKey } from '../text.js';
import { lastChangeOf } from '../timetable/sharing.js';
import { byWeekOrder } from '../timetable/week.js';
import { anyHas } from './copy.js';
import { pairRows } from './pairing.js';
import { lessonParts, timetableParts } from './parts.js';
import { isOwnCode, sourceOf, underCalendar } from './source.js';

/**
 * One line of an update, which the user accepts or declines.
 * @typedef {object} Difference
 * @property {string} id The same whenever this code is compared with this timetable.
 * @property {'added' | 'changed' | 'removed'} kind
 * @property {Event} [lesson] What it is about. With none, it is about the timetable's own fields.
 * @property {Pair} [pair]
 * @property {{ name: string, monday?: string }} [part] With none, it is about the whole lesson.
 * @property {object} [before] The part as the user has it, with `after` as the sender has it.
 * @property {object} [after]
 * @property {boolean} [isConflict] The user has changed the same thing.
 * @property {boolean} [isAbsent] The code has no lesson of this subject.
 * @property {boolean} [isUnwanted] The user took no lesson of this subject before.
 * @property {boolean} ticked Whether it starts accepted.
 */

/** Parts that people set to their own taste. A change to these alone is no reason to ask. */
const TASTE = ['color', 'reminder', 'name', 'hours'];
const PERSONAL = [...TASTE, 'note'];

/** A code from release 0.1.1 does not say what was withheld, so it is whatever no row has. */
const withheldFrom = ({ share, events }) =>
  share?.without ?? ['note', 'teacher'].filter((field) => !anyHas(events, field));

const differingParts = (a, b) =>
  [...new Map([...a, ...b])].filter(([id]) => !dequal(a.get(id)?.value, b.get(id)?.value));

/**
 * What the sender changed since `base`, where the user does not have that already. With `isGuess`
 * the base is only what the user has, so what may be the user's own starts unticked.
 */
function partDifferences({ base, mine, theirs }, isGuess) {
  return differingParts(base, theirs).flatMap(([id, { name, monday }]) => {
    const [was, before, after] = [base, mine, theirs].map((parts) => parts.get(id)?.value);
    if (dequal(before, after)) return [];
    const isConflict = !dequal(before, was);
    const ticked = !isConflict && !(isGuess && (PERSONAL.includes(name) || !after));
    return { id, kind: 'changed', part: { name, monday }, before, after, isConflict, ticked };
  });
}

function lessonDifferences(pair, { partsOf, isGuess, subjects, absent, isUnwanted }) {
  const { base, row, event } = pair;
  const isChanged = (a, b) => differingParts(a, b).some(([, { name }]) => !TASTE.includes(name));
  if (!base)
    return [{ kind: 'added', lesson: row, isUnwanted: isUnwanted(row), ticked: !isUnwanted(row) }];
  if (!row) {
    const subject = subjectKey(base.title);
    const isAbsent = !subjects.has(subject);
    if (!event || (isAbsent && absent.includes(subject))) return [];
    const isConflict = !isAbsent && isChanged(lessonParts(base), lessonParts(event));
    return [
      { kind: 'removed', lesson: event, isAbsent, isConflict, ticked: !isAbsent && !isConflict },
    ];
  }
  if (!event) {
    // A row that was never wanted stays declined. One that the user deleted is worth a question.
    const isAsked = base.id && isChanged(partsOf(base), partsOf(row));
    return isAsked ? [{ kind: 'added', lesson: row, isConflict: true, ticked: false }] : [];
  }
  const versions = { base: partsOf(base), mine: partsOf(event), theirs: partsOf(row) };
  return partDifferences(versions, isGuess && base === event).map((each) => ({
    ...each,
    lesson: event,
  }));
}

/** Whether a row's subject came before and none of it is in the timetable, like another group's class. */
function unwantedFinder(pairs) {
  const bySubject = groupBy(
    pairs.filter(({ base }) => base),
    ({ base }) => subjectKey(base.title),
  );
  return ({ title }) => bySubject.get(subjectKey(title))?.every(({ event }) => !event) ?? false;
}

function isOlderThanHeld(timetable, source, received) {
  const { share } = received;
  if (source) return share?.key === source.share?.key && share?.at < source.share?.at;
  return isOwnCode(timetable, received) && share.at < lastChangeOf(timetable);
}

/**
 * What `arrived` would change in `timetable`. It is compared with the rows last received, so the
 * user's own changes are no difference. With no such rows it is compared with the events.
 * @returns {{ differences: Difference[], isOlder: boolean, source?: Source, received: Timetable, pairs: Pair[], withheld: string[] }}
 */
export function compareWithReceived(timetable, arrived) {
  const source = sourceOf(timetable, arrived);
  const received = source?.keepsDates ? underCalendar(arrived, calendarOf(source)) : arrived;
  const isGuess = !isOwnCode(timetable, received);
  const withheld = withheldFrom(received);
  const sent = (parts) => new Map([...parts].filter(([, { name }]) => !withheld.includes(name)));
  const partsOf = (lesson) => sent(lessonParts(lesson));

  const ofOtherSources = new Set(
    timetable.sources?.flatMap(({ events }) => events.map(({ id }) => id)),
  );
  const bases =
    source?.events ?? timetable.events.filter(({ id }) => !isGuess || !ofOtherSources.has(id));
  const pairs = pairRows(bases, received.events, timetable.events, (lesson) =>
    JSON.stringify([...partsOf(lesson)]),
  );

  const subjects = new Set(received.events.map(({ title }) => subjectKey(title)));
  const context = {
    partsOf,
    isGuess,
    subjects,
    absent: source?.absent ?? [],
    isUnwanted: unwantedFinder(pairs),
  };
  const ofLessons = pairs.flatMap((pair, index) =>
    lessonDifferences(pair, context).map((each) => ({
      ...each,
      pair,
      id: `${pair.row ? index : pair.event.id} ${each.id ?? each.kind}`,
    })),
  );
  const [base, mine, theirs] = [source ?? timetable, timetable, received]
    .map(timetableParts)
    .map(sent);
  const differences = [
    ...partDifferences({ base, mine, theirs }, isGuess && !source),
    ...ofLessons.sort((a, b) => byWeekOrder(a.lesson, b.lesson)),
  ];

  const isOlder = isOlderThanHeld(timetable, source, received);
  const unticked = (each) => ({ ...each, ticked: false });
  return {
    differences: isOlder ? differences.map(unticked) : differences,
    isOlder,
    source,
    received,
    pairs,
    withheld,
  };
}
