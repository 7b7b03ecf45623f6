import { groupBy, pick } from '../collections.js';
import { subjectKey } from '../text.js';
import { changesBetween } from '../timetable/change.js';
import { EVENT_FIELDS, TIMETABLE_FIELDS } from '../timetable/schema.js';
import { compareWithReceived } from './compare.js';
import { lessonParts, withLessonPart, withTimetablePart } from './parts.js';
import { asSource, isCalendar, sourcesWith } from './source.js';

const subjectOf = ({ title }) => subjectKey(title);

/** A new lesson joins its subject's series, and takes any colour that the user gave the subject. */
function newEventMaker(updated, newId) {
  const siblings = new Map(updated.map(({ row, event }) => [subjectOf(row), { row, event }]));
  return (row) => {
    if (!siblings.has(subjectOf(row))) {
      siblings.set(subjectOf(row), { row, event: { ...row, seriesId: newId() } });
    }
    const sibling = siblings.get(subjectOf(row));
    const { color } = sibling.row.color === row.color ? sibling.event : row;
    return { ...pick(row, EVENT_FIELDS), id: newId(), seriesId: sibling.event.seriesId, color };
  };
}

/** What was withheld this time is remembered from the last, so that its return is no change. */
function withWithheldParts({ base, row, event }, withheld) {
  if (!base || base === event) return row;
  return [...lessonParts(base).values()]
    .filter(({ name }) => withheld.includes(name))
    .reduce((lesson, part) => withLessonPart(lesson, part, part.value), row);
}

/**
 * A calendar's lessons take their first and last dates from the term. One that the new rows lack is
 * given the old term's, or last term's lessons would run on through the next.
 */
function dateKeeper(timetable, term, pairs) {
  const ofCalendars = new Set(
    timetable.sources?.filter(isCalendar).flatMap(({ events }) => events.map(({ id }) => id)),
  );
  for (const { row, event } of pairs) if (row) ofCalendars.delete(event?.id);
  const outgrown = pick(timetable, [
    ...(term.from >= timetable.from ? [] : ['from']),
    ...(term.until <= timetable.until ? [] : ['until']),
  ]);
  return (lesson) => {
    const followsTerm = lesson.id && ofCalendars.has(lesson.id) && !lesson.date && !lesson.allYear;
    const dated = { ...outgrown, ...lesson };
    return followsTerm && !(dated.from > dated.until) ? dated : lesson;
  };
}

/**
 * The change that updates `timetable` from `arrived`. `choices` says by a difference's id whether
 * it is accepted, where that is not as it starts. The new rows become the source whatever was
 * accepted, so a declined difference is from then on the user's own, and is not offered again.
 * @returns {Change}
 */
export function planUpdate(timetable, arrived, choices, newId) {
  const { differences, pairs, source, received, withheld } = compareWithReceived(
    timetable,
    arrived,
  );
  const accepted = groupBy(
    differences.filter(({ id, ticked }) => choices[id] ?? ticked),
    ({ pair }) => pair,
  );
  const asked = new Set(differences.map(({ pair }) => pair));

  const fields = (accepted.get(undefined) ?? []).reduce(
    (values, difference) => withTimetablePart(values, difference.part, difference, newId),
    timetable,
  );
  const updated = pairs
    .filter(({ row, event }) => row && event)
    .map((pair) => ({
      row: pair.row,
      was: pair.event,
      event: (accepted.get(pair) ?? []).reduce(
        (event, { part, after }) => withLessonPart(event, part, after),
        pair.event,
      ),
    }));
  const makeEvent = newEventMaker(updated, newId);
  const added = new Map(
    pairs
      .filter((pair) => !pair.event && accepted.has(pair))
      .map((pair) => [pair, makeEvent(pair.row)]),
  );

  // A deleted event's id is kept until the user has said that it stays deleted.
  const idFor = (pair) =>
    (pair.event ?? added.get(pair) ?? (asked.has(pair) ? null : pair.base))?.id;
  const rows = pairs
    .filter(({ row }) => row)
    .map((pair) => ({ ...withWithheldParts(pair, withheld), id: idFor(pair) }));
  const dropped = pairs.filter(({ row, event }) => !row && event);
  // The sender may only have left a subject out, so its rows are kept for its return.
  const subjects = new Set(received.events.map(subjectOf));
  const absent = dropped
    .filter((pair) => source && !accepted.has(pair) && !subjects.has(subjectOf(pair.base)))
    .map(({ base }) => base);
  const absentSubjects = absent.length ? [...new Set(absent.map(subjectOf))] : undefined;

  const removed = new Set(
    dropped.filter((pair) => accepted.has(pair)).map(({ event }) => event.id),
  );
  const keepDates = dateKeeper(timetable, fields, pairs);
  const kept = timetable.events
    .filter(({ id }) => !removed.has(id))
    .map((was) => ({ was, event: keepDates(was) }))
    .filter(({ was, event }) => was !== event);
  const sources = sourcesWith(
    timetable,
    asSource(received, [...rows, ...absent], absentSubjects),
    source,
  );

  return {
    fields: changesBetween(timetable, fields, TIMETABLE_FIELDS),
    add: [...added.values()],
    update: [...updated, ...kept].flatMap(({ was, event }) => {
      const changes = changesBetween(was, event, EVENT_FIELDS);
      return changes ? { id: event.id, ...changes } : [];
    }),
    remove: [...removed],
    // The rows get the same dates, so that a lesson which returns is offered its new ones.
    sharing: { sources: sources.map((each) => ({ ...each, events: each.events.map(keepDates) })) },
  };
}
