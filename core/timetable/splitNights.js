import { REPEAT_FIELDS } from './eventForm.js';
import { MINUTES_PER_DAY } from './week.js';

const TEXTS = ['location', 'teacher', 'note'];

const isUndated = (event) => !event.exceptions && REPEAT_FIELDS.every((field) => !event[field]);

const continues = (evening, morning) =>
  morning.day === (evening.day % 7) + 1 &&
  morning.endMin <= evening.startMin &&
  TEXTS.every((text) => !evening[text] || !morning[text] || evening[text] === morning[text]);

/**
 * Release 0.1.1 stored a night as an evening and the next morning, with no link between them. If
 * `event` looks like such a half, this is the change that joins every night of its title.
 */
export function joinNightsChange({ events }, event) {
  const halves = events.filter((other) => other.title === event.title && isUndated(other));
  const mornings = halves.filter(({ startMin }) => startMin === 0);
  const change = { update: [], remove: [] };
  for (const evening of halves.filter(({ endMin }) => endMin === MINUTES_PER_DAY)) {
    const morning = mornings.find(
      (other) => continues(evening, other) && !change.remove.includes(other.id),
    );
    if (!morning) continue;
    const texts = TEXTS.filter((text) => morning[text]).map((text) => [text, morning[text]]);
    const endMin = MINUTES_PER_DAY + morning.endMin;
    change.update.push({ id: evening.id, endMin, ...Object.fromEntries(texts) });
    change.remove.push(morning.id);
  }
  const ids = [...change.remove, ...change.update.map(({ id }) => id)];
  return ids.includes(event.id) ? change : null;
}
