import {
  MINUTES_PER_DAY,
  eventSchema,
  fieldProblems,
  isSharedQuestion,
  othersOfPeriod,
  othersOfSubject,
  parseTime,
} from '@weekly-timetable/core';
import { useState } from 'react';
import { TYPED, useTypedFields } from './useTypedFields';

const USUAL_REACH = { wholeSubject: true, wholePeriod: false };
const TEXTS = ['title', 'location', 'teacher'];

// The week chips and the next-day switch are kept as texts too, so that they last as long.
const kindsFor = ({ startMin, endMin }) => ({
  ...Object.fromEntries(TEXTS.map((field) => [field, TYPED.text])),
  day: TYPED.day,
  startMin: TYPED.start(startMin ?? endMin),
  endMin: TYPED.end(endMin ?? startMin),
  weeks: { read: (text) => JSON.parse(text) ?? undefined },
  endsNextDay: { read: JSON.parse },
});

/** The fields that the form changes. A night's end is taken as written: 6:00 is the morning. */
function changesOf(row, { texts, changes: { endsNextDay, ...changes } }) {
  const wasNight = row.endMin > MINUTES_PER_DAY;
  if (!(endsNextDay ?? wasNight)) {
    return wasNight ? { endMin: row.endMin - MINUTES_PER_DAY, ...changes } : changes;
  }
  const end = 'endMin' in texts ? parseTime(texts.endMin) : row.endMin;
  return { ...changes, endMin: end === null ? null : (end % MINUTES_PER_DAY) + MINUTES_PER_DAY };
}

/** The row editor's state: what was typed, what is wrong with it, and how far it should reach. */
export function useRowForm(draft, { row, errors }) {
  const typed = useTypedFields(row.id ?? `new ${row.day} ${row.startMin}`, kindsFor(row));
  const [chosen, setChosen] = useState({});
  const reach = { ...USUAL_REACH, ...chosen[row.id] };

  const changes = changesOf(row, typed);
  const values = { ...row, ...changes };
  const changed = Object.keys(changes).filter(
    (field) => `${changes[field] ?? ''}` !== `${row[field] ?? ''}`,
  );
  const changesTime = changed.includes('startMin') || changed.includes('endMin');
  const { startMin, endMin, ...otherProblems } = fieldProblems(eventSchema, values);
  // Times that bell times or a lesson length will fill in are not this row's to fix.
  const awaitsTimes = errors.some(isSharedQuestion) && row.endMin === null && !changesTime;
  const problems = { ...otherProblems, ...(!awaitsTimes && { startMin, endMin }) };
  // A start and an end that do not fit together are both left out.
  const misfit = problems.endMin && values.endMin !== null && { startMin: true };
  const refused = { ...problems, ...misfit };
  const fields = Object.fromEntries(
    changed.filter((field) => !refused[field]).map((field) => [field, changes[field]]),
  );
  const offers = {
    subject: 'title' in fields ? othersOfSubject(draft, row).length : 0,
    period: changesTime && !startMin && !endMin ? othersOfPeriod(draft, row).length : 0,
  };

  return {
    typed,
    values,
    endsNextDay: typed.changes.endsNextDay ?? row.endMin > MINUTES_PER_DAY,
    problems,
    fields,
    offers,
    // A text that is too long stays in its field, to be shortened next time.
    clear: () => typed.clear({ except: TEXTS.filter((field) => problems[field] === 'tooLong') }),
    isValid: !Object.values(problems).some(Boolean),
    reach: { ...reach, wholePeriod: reach.wholePeriod && offers.period > 0 },
    setReach: (choice) => setChosen({ [row.id]: { ...reach, ...choice } }),
  };
}
