import { formProblems } from './eventForm.js';
import { changeFromForm } from './formChange.js';
import { MINUTES_PER_DAY } from './week.js';

// Outside these, an end before the start is more likely a slip than a night.
const EARLIEST_START = 15 * 60;
const LONGEST_NIGHT = 17 * 60;

export const looksOvernight = ({ startMin, endMin }) =>
  startMin >= EARLIEST_START && endMin > 0 && MINUTES_PER_DAY - startMin + endMin <= LONGEST_NIGHT;

/**
 * An event cannot cross midnight, so this change adds a night as its evening and the next
 * morning. `null` while another field of the form is wrong.
 */
export function overnightChange(form, newId) {
  const evening = { ...form, endMin: MINUTES_PER_DAY };
  if (Object.keys(formProblems(evening)).length > 0) return null;
  const morning = {
    ...form,
    days: form.days.map((day) => (day % 7) + 1),
    startMin: 0,
    // Its reminder would ring in the middle of the night.
    reminderMode: 'off',
    reminderMin: null,
  };
  // Each half is its own series, since a series has one event a day and nights may follow each other.
  const nothing = { events: [], edited: [], touched: {}, unticked: [] };
  const eventsOf = (base) => changeFromForm({ ...nothing, base, ticked: base.days }, newId).add;
  return { add: [evening, morning].flatMap(eventsOf) };
}
