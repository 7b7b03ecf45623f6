import { eventSchema, fieldProblems } from '../timetable/schema.js';
import { needsBells, needsLength } from './bells.js';
import { choiceOf } from './choices.js';
import { afternoonTimes } from './moves.js';

function findErrors(row) {
  const { startMin, endMin, ...others } = fieldProblems(eventSchema, row);
  const errors = Object.entries(others).map(([field, problem]) => `${field}.${problem}`);
  if (needsBells(row)) errors.push('needsBells');
  else if (needsLength(row)) errors.push('needsLength');
  else if (startMin || endMin) errors.push(`time.${startMin ?? endMin}`);
  return errors;
}

// A correction makes new objects only of the rows that it changes, so only those are checked again.
const errorsByRow = new WeakMap();

/** Why a row cannot be saved, as codes such as `title.required`. */
export function rowErrors(row) {
  if (!errorsByRow.has(row)) errorsByRow.set(row, findErrors(row));
  return errorsByRow.get(row);
}

/** Errors that one answer for the whole timetable clears, so they are not raised row by row. */
export const isSharedQuestion = (code) => ['needsBells', 'needsLength', 'needsWeek'].includes(code);

export const isPlaced = (row) =>
  rowErrors(row).every((code) => /^(title|location|teacher)\./.test(code));

const isOption = (row, other) => choiceOf(row) && choiceOf(row) === choiceOf(other);

/** What to ask about a row, leaving out whatever the person has already answered. */
export function rowDoubts(row, { isRead, spelling, overlap, clash, isDouble }) {
  return [
    ...(row.reading?.doubts ?? []),
    // A row added by hand too: it is copied from the same sheet, which prints no "pm".
    isRead && afternoonTimes(row) && 'night',
    spelling && 'spelling',
    isDouble ? 'double' : overlap && (isOption(row, overlap) ? 'choice' : 'overlap'),
    clash && 'clash',
  ].filter((doubt) => doubt && !row.settled.includes(doubt));
}
