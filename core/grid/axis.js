import { groupBy } from '../collections.js';
import { spansOverlap } from '../timetable/overlap.js';

/** The minutes that an hour's label needs to itself. */
const LABEL_MINUTES = 25;

/**
 * The rows of the time axis, from the top: each period, with its `name`, and each hour that no
 * period is in the way of.
 */
export function axisRows({ startHour, endHour }, periods, scale) {
  const hours = Array.from({ length: endHour - startHour }, (_, index) => (startHour + index) * 60)
    .map((startMin) => ({ startMin, endMin: startMin + LABEL_MINUTES }))
    .filter((hour) => !periods.some((period) => spansOverlap(period, hour)));
  return [...hours, ...periods]
    .sort((a, b) => a.startMin - b.startMin)
    .map(({ name, startMin, endMin }) => {
      const top = scale.offsetOf(startMin);
      return { name, startMin, endMin, top, height: scale.offsetOf(endMin) - top };
    });
}

/**
 * The times for a new event at `minute` of a day: its period's, or else those that most lessons
 * beside it have, or else its hour. `spans` are the week's, each `{ day, startMin, endMin }`.
 */
export function slotTimes({ day, minute }, periods, spans) {
  const holdsMinute = ({ startMin, endMin }) => startMin <= minute && minute < endMin;
  const taken = spans.filter((span) => span.day === day);
  const beside = spans.filter(
    (span) => holdsMinute(span) && !taken.some((own) => spansOverlap(own, span)),
  );
  const [commonest] = [
    ...groupBy(beside, (span) => `${span.startMin} ${span.endMin}`).values(),
  ].sort((a, b) => b.length - a.length);
  const hour = minute - (minute % 60);
  const { startMin, endMin } = periods.find(holdsMinute) ??
    commonest?.[0] ?? { startMin: hour, endMin: hour + 60 };
  return { startMin, endMin };
}
