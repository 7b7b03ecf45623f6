import { bellTimes } from '../draft/bells.js';
import { mapSchema, periodSchema } from './dateSchemas.js';
import { fieldProblems } from './schema.js';
import { spansOverlap } from './overlap.js';
import { MINUTES_PER_DAY } from './week.js';

const USUAL_LENGTH = 50;

export const periodsSchema = mapSchema('periods');

/** `[{ id, name, startMin, endMin }]`, in the order of the day. */
export const listPeriods = (periods = {}) =>
  Object.entries(periods)
    .map(([id, period]) => ({ id, ...period }))
    .sort((a, b) => a.startMin - b.startMin);

/** 3 for "3", "P3" or "3교시", and NaN for "Lunch". */
export const periodNumber = ({ name }) =>
  Number(name.normalize('NFKC').match(/^\D*(\d{1,2})\D*$/)?.[1]);

/** Short, since every id goes into a QR code. */
function freeId(periods, number) {
  while (periods[`p${number}`]) number++;
  return `p${number}`;
}

/**
 * The periods numbered up to `count`, timed by the pattern `bells`. Those that exist keep their id
 * and name, which is how their lessons can follow them. One with no number is left alone.
 */
export function periodsFromBells(periods = {}, bells, count) {
  const times = bellTimes(bells, count);
  const timed = {};
  for (const [id, period] of Object.entries(periods)) {
    const number = periodNumber(period);
    if (!(number > count)) timed[id] = { ...period, ...times[number] };
  }
  const numbers = Object.values(timed).map(periodNumber);
  for (let number = 1; number <= count; number++) {
    if (numbers.includes(number)) continue;
    timed[freeId({ ...periods, ...timed }, number)] = { name: String(number), ...times[number] };
  }
  return timed;
}

export const lastPeriodNumber = (periods = {}) =>
  Math.max(0, ...Object.values(periods).map(periodNumber).filter(Number.isInteger));

/** With one more at the end of the day, as long as the last and after as long a break. */
export function withNextPeriod(periods) {
  const [last, previous] = listPeriods(periods).reverse();
  const startMin = last.endMin + Math.min(10, previous ? last.startMin - previous.endMin : 0);
  const endMin = startMin + (last.endMin - last.startMin || USUAL_LENGTH);
  const number = lastPeriodNumber(periods) + 1;
  return { ...periods, [freeId(periods, number)]: { name: String(number), startMin, endMin } };
}

/** `{ id: { field: problem code } }`, for the periods that have any. */
export function periodProblems(periods) {
  const listed = listPeriods(periods);
  const problems = listed.map((period, index) => {
    const overlaps = listed
      .slice(0, index)
      .some((earlier) => earlier.startMin !== null && spansOverlap(earlier, period));
    const found = {
      ...(overlaps && { startMin: 'periodsOverlap' }),
      ...fieldProblems(periodSchema, period),
    };
    return [period.id, found];
  });
  return Object.fromEntries(problems.filter(([, found]) => Object.keys(found).length > 0));
}

/**
 * The updates that move lessons along with the periods that they start or end with. A lesson that
 * only starts with one keeps its length, and one that starts with none stays.
 */
export function updatesFollowingPeriods({ events, periods: before }, after = {}) {
  const kept = listPeriods(before).filter(({ id }) => after[id]);
  const follow = (event, field) =>
    after[kept.find((period) => period[field] === event[field])?.id]?.[field];
  return events.flatMap((event) => {
    const startMin = follow(event, 'startMin');
    if (startMin === undefined) return [];
    const endMin = follow(event, 'endMin') ?? event.endMin + startMin - event.startMin;
    const fits = startMin < endMin && endMin - startMin <= MINUTES_PER_DAY;
    const isMoved = startMin !== event.startMin || endMin !== event.endMin;
    return fits && isMoved ? [{ id: event.id, startMin, endMin }] : [];
  });
}
