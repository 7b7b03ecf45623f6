import { addDays, groupBy, subjectKey } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { isolate, joinParts } from '../../util/joinParts';
import { formatDate, formatDay, formatTime, formatTimes } from '../../util/time/format';
import { describeRange, describeWeeks } from '../common/dateWording';

const dayOf = ({ date, day }) => (date ? formatDate(date) : formatDay(day));
const timeOf = (lesson) => `${dayOf(lesson)} ${formatTimes(lesson)}`;
const rangeOf = (range) => describeRange(range, 'monthDay');

export const describeRepeats = (lesson) =>
  joinParts(describeWeeks(lesson), rangeOf(lesson), lesson.allYear && i18n.t('fields.allYear'));

/** Each part's value in words. `other` is the value on the other side of the arrow. */
const VALUES = {
  title: ({ title }) => isolate(title),
  time: timeOf,
  location: ({ location }) => isolate(location),
  teacher: ({ teacher }) => isolate(teacher),
  note: ({ note }) => isolate(note),
  repeats: describeRepeats,
  reminder: ({ reminderMode, reminderMin }) =>
    i18n.t(`share.update.reminder.${reminderMode}`, { minutes: reminderMin }),
  exception: ({ status, date, title, location, ...times }) =>
    joinParts(
      status && i18n.t(`share.update.status.${status}`),
      date && i18n.t('share.update.movedTo', { date: formatDate(date) }),
      times.endMin && formatTimes(times),
      title,
      location === '' ? i18n.t('share.update.empty.location') : location,
    ),
  name: ({ name }) => isolate(name),
  hours: ({ startHour, endHour, hideWeekend }) =>
    joinParts(
      formatTimes({ startMin: startHour * 60, endMin: endHour * 60 }),
      hideWeekend && i18n.t('fields.hideWeekend'),
    ),
  term: (term) => describeRange(term, 'calendarField'),
  rotation: ({ rotation: { weeks, start, skipsHolidays } }) =>
    joinParts(
      i18n.t('share.update.rotation', { weeks, date: formatDate(start, 'monthDay') }),
      skipsHolidays && i18n.t('fields.skipsHolidays'),
    ),
  periods: (periods, other = []) => {
    const wordsOf = (period) => `${isolate(period.name)} ${formatTimes(period)}`;
    return periods
      .map(wordsOf)
      .filter((words) => !other.map(wordsOf).includes(words))
      .join(', ');
  },
};

function valueOf({ name, monday }, value, other) {
  const emptyKey = monday ? 'exception' : name;
  return (
    (value && VALUES[name](value, other)) ||
    i18n.t(`share.update.empty.${emptyKey}`, { defaultValue: i18n.t('share.update.empty.other') })
  );
}

function describeLesson(group) {
  const [{ lesson, isAbsent, isUnwanted, isConflict, kind }] = group;
  const when = group.length > 1 ? daysOf(group) : timeOf(lesson);
  const reason =
    (isAbsent && i18n.t('share.update.absent')) ||
    (isUnwanted && i18n.t('share.update.unwanted')) ||
    (isConflict && i18n.t(`share.update.conflict.${kind}`));
  return {
    label: `${isolate(lesson.title)}, ${when}`,
    detail: reason || joinParts(lesson.location, lesson.teacher, describeRepeats(lesson)),
  };
}

const daysOf = (group) => [...new Set(group.map(({ lesson }) => dayOf(lesson)))].join(', ');

function describePart(group) {
  const [{ lesson, pair, part, before, after }] = group;
  const partName = i18n.t(`share.update.parts.${part.name}`);
  if (part.name === 'holiday') {
    const holiday = before ?? after;
    return { label: `${isolate(holiday.name || partName)}, ${rangeOf(holiday)}`, detail: partName };
  }
  const day = part.monday
    ? formatDate(addDays(part.monday, pair.row.day - 1))
    : lesson && daysOf(group);
  const subject = lesson
    ? [isolate(lesson.title), part.name !== 'time' && day].filter(Boolean).join(', ')
    : partName;
  const place =
    lesson &&
    group.length === 1 &&
    part.name !== 'time' &&
    joinParts(formatTime(lesson.startMin), describeWeeks(lesson));
  const detail = lesson && [partName, place].filter(Boolean).join(' · ');
  if (part.name === 'color')
    return {
      label: `${subject}: ${i18n.t('share.update.newColor')}`,
      colors: [before.color, after.color],
    };
  return {
    label: `${subject}: ${valueOf(part, before, after)} → ${valueOf(part, after, before)}`,
    detail,
  };
}

const OF_WHOLE_SUBJECTS = ['title', 'teacher', 'color', 'reminder'];

/** The same change to several lessons of a subject is one line, and so is an absent subject. */
function lineKey({ id, lesson, part, before, after, isAbsent, isConflict, ticked }) {
  const isSubjectWide =
    isAbsent || (lesson && OF_WHOLE_SUBJECTS.includes(part?.name) && !part.monday);
  return isSubjectWide
    ? JSON.stringify([subjectKey(lesson.title), part, before, after, isConflict, ticked])
    : id;
}

function sectionOf({ kind, part, after, isConflict }) {
  if (isConflict) return 'conflicts';
  if (part?.name === 'holiday') return after ? 'added' : 'removed';
  return kind;
}

/** Differences as lines for a list: `{ section, label, detail, colors?, differences }`. */
export const describeDifferences = (differences) =>
  [...groupBy(differences, lineKey).values()].map((group) => ({
    ...(group[0].part ? describePart(group) : describeLesson(group)),
    section: sectionOf(group[0]),
    differences: group,
  }));
