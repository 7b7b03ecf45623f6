import { groupBy, pick } from '../collections.js';
import { CodedError } from '../errors.js';
import { sharingOfSaved, underCalendar } from '../share/source.js';
import { subjectKey } from '../text.js';
import { copyEvents, createTimetable } from '../timetable/create.js';
import { EVENT_FIELDS, TIMETABLE_FIELDS, eventSchema } from '../timetable/schema.js';
import { shownHours } from '../timetable/week.js';
import { keepingLead, restoredSwitches } from './backup.js';
import { isFromFile } from './create.js';
import { previewDraft } from './preview.js';
import { isRead } from './reading.js';

/** A row that was read or added by hand joins the series that its subject has in the file, if any. */
function toEvents(lessons) {
  const inFile = new Map(
    lessons.filter(isFromFile).map(({ title, series }) => [subjectKey(title), series]),
  );
  return lessons.map((lesson) => {
    const key = subjectKey(lesson.title);
    const seriesId = isFromFile(lesson) ? lesson.series : (inFile.get(key) ?? `subject ${key}`);
    return { ...pick(eventSchema.parse(lesson), EVENT_FIELDS), seriesId };
  });
}

/** A page names no hours to show, so they are those of its lessons. */
function hoursOf(events) {
  const { startHour, endHour } = shownHours({ startHour: 24, endHour: 0 }, events);
  return events.length ? { startHour, endHour: Math.min(24, endHour) } : {};
}

const REPLACED = [
  'day',
  'startMin',
  'endMin',
  'location',
  'teacher',
  'from',
  'until',
  'allYear',
  'exceptions',
];

/**
 * A replaced event keeps the title, colour, note and reminder that its owner gave it, and whatever
 * the row does not name.
 */
const toUpdate = ({ lesson, event }) => ({
  id: event.id,
  ...pick(
    lesson,
    REPLACED.filter((field) => lesson[field] !== ''),
  ),
  weeks: lesson.weeks ?? null,
});

/** A file or code may be a friend's, so it does not take the place of a week that has lessons. */
function timetableToShow(saved, draft, backup, { active }) {
  const first = saved.find(({ wasActive }) => wasActive) ?? saved[0];
  return isRead(draft) || backup?.restores || !active?.events.length ? first.id : active.id;
}

/**
 * What Save does: its `edit`, the reminder `settings` that a backup brings, the counts to report,
 * and as `unseen` a saved timetable `{ id, name }` that is not put on screen. Throws, and so
 * writes nothing, while anything blocks it.
 */
export function planSave(draft, device, { newId, now }) {
  const preview = previewDraft(draft, device);
  const { blocker, entries, included, target, backup, dates, counts } = preview;
  if (blocker) throw new CodedError(blocker);
  const checked = entries.filter((entry) => entry.checked);
  const update = checked.filter(({ replaces }) => replaces).map(toUpdate);
  const added = new Map(
    checked.filter(({ replaces }) => !replaces).map(({ row, lesson }) => [row, lesson]),
  );
  const rowsOf = groupBy(
    draft.rows.filter((row) => added.has(row)),
    ({ timetable }) => timetable,
  );

  const edit = { create: [], changes: {} };
  const saved = included.map((index, place) => {
    const offered = place === 0 ? preview.offered : draft.timetables[index];
    const rows = rowsOf.get(index) ?? [];
    const lessons = rows.map((row) => added.get(row));
    const events = toEvents(lessons).map((event) => keepingLead(event, backup));
    const hours = isRead(draft) && hoursOf(events);
    const fields = { ...pick(offered, TIMETABLE_FIELDS), ...hours };
    const sharingFor = (made, addedTo) => {
      const eventIds = [];
      rows.forEach(({ receivedRow }, at) => (eventIds[receivedRow] = made[at].id));
      for (const { row, event, replaces } of checked)
        if (replaces) eventIds[row.receivedRow] = event.id;
      const timetables = [...device.timetables, ...edit.create];
      if (!offered.received) return undefined;
      const received =
        addedTo && dates?.keepsOwn
          ? underCalendar(offered.received, dates.calendar)
          : offered.received;
      return sharingOfSaved(received, eventIds, { target: addedTo, timetables });
    };
    if (!target || place > 0) {
      // Timetables are listed by creation, so a millisecond between them keeps the file's order.
      const createdAt = new Date(now.getTime() + place);
      const created = createTimetable({ ...fields, events }, { newId, now: createdAt });
      edit.create.push({ ...created, ...sharingFor(created.events) });
      return { ...offered, id: created.id };
    }
    const becomesIt = target === device.starter && draft.source !== 'photo';
    const add = copyEvents(events, newId).map((event, at) => ({
      ...event,
      seriesId: lessons[at].joins ?? event.seriesId,
    }));
    const adopted = { ...dates?.adopts, ...(target === device.starter && hours) };
    const sharing = sharingFor(add, becomesIt ? undefined : target);
    edit.changes[target.id] = { fields: becomesIt ? fields : adopted, sharing, add, update };
    return becomesIt ? { ...offered, id: target.id } : pick(target, ['id', 'name']);
  });
  edit.activate = timetableToShow(saved, draft, backup, device);

  const restored = saved.filter((timetable) => 'reminds' in timetable);
  return {
    edit,
    settings: backup && {
      ...(backup.restores && backup.differing),
      timetableSwitches: restoredSwitches(restored, edit.activate),
    },
    unseen: saved.some(({ id }) => id === edit.activate) ? null : pick(saved[0], ['id', 'name']),
    added: added.size,
    replaced: update.length,
    skipped: counts.skipped,
  };
}
