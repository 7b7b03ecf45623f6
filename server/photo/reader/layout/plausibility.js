import { asEndMinute, eventsOverlap, groupBy, parseTime } from '#core';
import { median } from '#core/numbers.js';
import { isTeacher } from '../words/details.js';
import { isSubject } from '#core/spelling/subjects.js';

const USUAL_MINUTES = { least: 15, most: 200 };
const LABEL_MARKS = /[:[\]【】^*_=|]/;
const ENOUGH_TO_JUDGE = 9;
const SUSPECT_SHARE = { teachers: 0.25, oneTitle: 0.4 };

/** A row's place as an event has it. Without an end it has no `minutes`. */
function placeOf({ day, period, start, end }) {
  if (!end) return { day, period };
  const [startMin, endMin] = [parseTime(start), asEndMinute(parseTime(end))];
  return { day, period, startMin, endMin, minutes: endMin - startMin };
}

function isOddLength(minutes, typical) {
  if (!minutes) return false;
  return minutes < USUAL_MINUTES.least || minutes > Math.max(USUAL_MINUTES.most, typical * 1.5);
}

function clash(a, b) {
  if (a === b || a.day !== b.day) return false;
  if (a.endMin && b.endMin) return eventsOverlap(a, b);
  return Boolean(a.period) && String(a.period) === String(b.period);
}

/** The titles that the page as a whole casts doubt on. A school subject speaks for itself. */
function suspectTitles(rows) {
  const byTitle = groupBy(rows, ({ title }) => title);
  const unknown = [...byTitle.keys()].filter((title) => !isSubject(title));
  const teachers = rows.filter(({ title }) => unknown.includes(title) && isTeacher(title));
  const isMisread = teachers.length / rows.length >= SUSPECT_SHARE.teachers;
  const isEverywhere = (title) =>
    rows.length >= ENOUGH_TO_JUDGE &&
    byTitle.get(title).length / rows.length > SUSPECT_SHARE.oneTitle;
  return unknown.filter((title) => isMisread || isEverywhere(title) || LABEL_MARKS.test(title));
}

/**
 * A layout that was misunderstood gives clearly read rows that make no sense as a week: teachers or
 * labels for titles, two lessons at once, a lesson all afternoon. These are doubted too.
 */
export function withImplausibleDoubted(rows) {
  const suspects = suspectTitles(rows);
  const places = rows.map(placeOf);
  const typical = median(places.map(({ minutes }) => minutes).filter(Boolean));
  return rows.map((row, index) => {
    const place = places[index];
    const doubts = [
      ...row.doubts,
      suspects.includes(row.title) && 'title',
      places.some((other) => clash(place, other)) && 'start',
      isOddLength(place.minutes, typical) && 'end',
    ];
    return { ...row, doubts: [...new Set(doubts.filter(Boolean))] };
  });
}
