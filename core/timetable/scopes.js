import { dequal } from 'dequal/lite';
import { omit, pick } from '../collections.js';
import { addDays, daysBetween, mondayOf, weekdayOn } from '../dates/days.js';
import { exceptionSchema } from './dateSchemas.js';
import { TIME_FIELDS, differIn } from './eventForm.js';
import { changeFromForm, cleanFields } from './formChange.js';
import { exceptionWith } from './repeats.js';
import { seriesOf } from './subjects.js';

/**
 * One answer to "How far does this go?": the tapped `date`, its whole `event`, or the `series`.
 * @typedef {{ scope: 'date' | 'event' | 'series', change: Change }} Scope
 */

/** The form's fields that can differ on one date. */
const DATE_FIELDS = Object.keys(omit(exceptionSchema.shape, ['date', 'status']));

export const exceptionOn = (event, date) => date && event.exceptions?.[mondayOf(date)];

/** Where the occurrence of its original `date` is, after any move. */
export const shownDate = (event, date) => exceptionOn(event, date)?.date ?? date;

/** The event's values as they are on its original `date`. */
export const valuesOn = (event, date) => ({
  ...event,
  ...pick(exceptionOn(event, date) || {}, DATE_FIELDS),
});

/**
 * An item for a change's `update` that makes `changes` to one occurrence, such as
 * `{ status: 'cancelled' }`. Null clears a field, and the date's other changes stay.
 */
export function exceptionUpdate(event, originalDate, changes) {
  const exception = exceptionWith(exceptionOn(event, originalDate), changes);
  return { id: event.id, exceptions: { [mondayOf(originalDate)]: exception } };
}

const happensOnce = ({ date, from, until }) => date || daysBetween(from, until) < 7;

/** `change`, with `fields` also set on `event`. */
function withFields(change, event, fields) {
  const earlier = change.update.find(({ id }) => id === event.id);
  const others = change.update.filter((update) => update !== earlier);
  return { ...change, update: [{ id: event.id, ...earlier, ...fields }, ...others] };
}

/** `change`, with `changes` also made to one occurrence. */
function withException(change, event, date, changes) {
  const own = exceptionUpdate(event, date, changes);
  const isSame = dequal(own.exceptions[mondayOf(date)], exceptionOn(event, date) ?? null);
  const earlier = change.update.find(({ id }) => id === event.id);
  if (isSame || change.remove.includes(event.id) || earlier?.exceptions) return change;
  return withFields(change, event, own);
}

/** What the user changed that can hold for one date. An exception has both times or neither. */
function dateChanges({ base, touched }) {
  const changes = pick(cleanFields(touched), DATE_FIELDS);
  const isRetimed = TIME_FIELDS.some((field) => field in changes);
  return isRetimed ? { ...pick(base, TIME_FIELDS), ...changes } : changes;
}

function forOneDate(editing, newId, movedTo) {
  const { edited, touched, date } = editing;
  const changes = dateChanges(editing);
  for (const field of Object.keys(changes)) {
    const together = TIME_FIELDS.includes(field) ? TIME_FIELDS : [field];
    if (!differIn(dateChanges(editing), edited[0], together)) changes[field] = null;
  }
  if (movedTo) changes.date = movedTo === date ? null : movedTo;
  const rest = { ...editing, touched: omit(touched, DATE_FIELDS), ticked: [], unticked: [] };
  return withException(changeFromForm(rest, newId), edited[0], date, changes);
}

/**
 * The tapped date gives up its own value of whatever was changed, or it would not show the change.
 * Made into a one-off, it keeps the rest of its own values, which the form shows.
 */
function forWholeEvent(editing, newId, { followers, movedTo }) {
  const { edited, touched, repeat, date } = editing;
  const exception = exceptionOn(edited[0], date);
  if (!exception) return changeFromForm(editing, newId, followers);
  const changes = { ...dateChanges(editing), ...(movedTo && { date: movedTo }) };
  const times = 'startMin' in exception && pick(changes, TIME_FIELDS);
  const change = changeFromForm(
    { ...editing, touched: { ...touched, ...times } },
    newId,
    followers,
  );
  if (repeat?.kind === 'once') {
    const own = omit(pick(exception, DATE_FIELDS), Object.keys(changes));
    return withFields(change, edited[0], own);
  }
  const cleared = Object.fromEntries(Object.keys(changes).map((field) => [field, null]));
  return withException(change, edited[0], date, cleared);
}

/** Where swapping the day chip takes the tapped date, within the week as it is shown. */
function swappedDate({ edited: [event], ticked, unticked, date }, days) {
  if (!date || ticked.length !== 1 || unticked.length !== 1) return undefined;
  const shown = shownDate(event, date);
  return addDays(shown, days.indexOf(ticked[0]) - days.indexOf(weekdayOn(shown)));
}

/**
 * The ways to save the editing of one event that come out differently, narrowest first.
 * `days` is the week's order on the screen, and `movedTo` a date that the occurrence was dragged to.
 * @returns {Scope[]}
 */
export function saveScopes(editing, newId, { days, movedTo = swappedDate(editing, days) }) {
  const { timetable, edited, ticked, unticked, repeat, date } = editing;
  const [event] = edited;
  const followers = seriesOf(timetable, event.seriesId).filter((other) => other !== event);
  const whole = forWholeEvent(editing, newId, { movedTo });
  const scopes = [{ scope: 'event', change: whole }];

  const keepsDays = ticked.length + unticked.length === 0;
  const concernsDate = movedTo || (keepsDays && Object.keys(dateChanges(editing)).length > 0);
  if (date && concernsDate && !repeat && !happensOnce(event)) {
    const change = forOneDate(editing, newId, movedTo);
    if (!dequal(change, whole)) scopes.unshift({ scope: 'date', change });
  }
  const all = forWholeEvent(editing, newId, { followers, movedTo });
  if (all.update.some(({ id }) => id !== event.id)) scopes.push({ scope: 'series', change: all });
  return scopes;
}

/** Whether a scope of one date also changes what no single date can have, such as the colour. */
export const goesBeyondDate = ({ change }) =>
  change.update.some((update) => Object.keys(omit(update, ['id', 'exceptions'])).length > 0);

/**
 * Which of `saveScopes` Save asks about. In a plain week it saves the weekly event, and the tapped
 * date alone is only `offered`, beside it.
 * @returns {{ asked: Scope[], offered?: Scope }}
 */
export function scopesToAsk(scopes, { timetable, edited: [event], date }) {
  const { from, until, holidays, rotation } = timetable;
  const hasDates =
    from || until || holidays || rotation || event.from || event.until || exceptionOn(event, date);
  const [first, ...wider] = scopes;
  if (hasDates || first.scope !== 'date') return { asked: scopes };
  return { asked: wider, offered: goesBeyondDate(first) ? undefined : first };
}

/** `saveScopes` for an occurrence that was dragged to `{ date, startMin, endMin }`. */
export function moveScopes(timetable, occurrence, { date, ...times }, newId) {
  const event = timetable.events.find(({ id }) => id === occurrence.eventId);
  const movedTo = date !== occurrence.date && date;
  const isSwapped = movedTo && !event.date;
  const changed = TIME_FIELDS.filter((field) => times[field] !== occurrence[field]);
  const editing = {
    timetable,
    edited: [event],
    base: valuesOn(event, occurrence.originalDate),
    touched: { ...pick(times, changed), ...(movedTo && event.date && { date }) },
    ticked: isSwapped ? [weekdayOn(date)] : [],
    unticked: isSwapped ? [event.id] : [],
    date: occurrence.originalDate,
  };
  return saveScopes(editing, newId, { movedTo });
}

/** The same for deleting `event`, which was tapped on `date`, if on any. */
export function deleteScopes(timetable, event, date) {
  const series = seriesOf(timetable, event.seriesId).map(({ id }) => id);
  const removed = date && exceptionUpdate(event, date, { status: 'removed' });
  return [
    date && !happensOnce(event) && { scope: 'date', change: { update: [removed] } },
    { scope: 'event', change: { remove: [event.id] } },
    series.length > 1 && { scope: 'series', change: { remove: series } },
  ].filter(Boolean);
}
