import {
  eventSchema,
  fieldProblems,
  isSharedQuestion,
  othersOfPeriod,
  othersOfSubject,
} from '@weekly-timetable/core';
import { useMemo, useState } from 'react';
import { TYPED, useTypedFields } from './useTypedFields';

const kindsFor = ({ startMin, endMin }) => ({
  title: TYPED.text,
  location: TYPED.text,
  day: TYPED.day,
  startMin: TYPED.start(startMin ?? endMin),
  endMin: TYPED.end(endMin ?? startMin),
});
const USUAL_REACH = { wholeSubject: true, wholePeriod: false };

/** The row editor's state: what was typed, what is wrong with it, and how far it should reach. */
export function useRowForm(draft, { row, errors }) {
  const typed = useTypedFields(row.id ?? `new ${row.day} ${row.startMin}`, kindsFor(row));
  const [chosen, setChosen] = useState({});
  const reach = { ...USUAL_REACH, ...chosen[row.id] };
  const others = useMemo(
    () => ({
      subject: othersOfSubject(draft, row).length,
      period: othersOfPeriod(draft, row).length,
    }),
    [draft, row],
  );

  const changed = Object.entries(typed.changes).filter(([field, value]) => value !== row[field]);
  const changesTime = changed.some(([field]) => field === 'startMin' || field === 'endMin');
  const { startMin, endMin, ...otherProblems } = fieldProblems(eventSchema, {
    ...row,
    ...typed.changes,
  });
  // Times that bell times or a lesson length will fill in are not this row's to fix.
  const awaitsTimes = errors.some(isSharedQuestion) && !changesTime;
  const problems = { ...otherProblems, ...(!awaitsTimes && { startMin, endMin }) };
  const fields = Object.fromEntries(changed.filter(([field]) => !problems[field]));
  const offers = {
    subject: 'title' in fields ? others.subject : 0,
    period: changesTime && !startMin && !endMin ? others.period : 0,
  };

  return {
    typed,
    problems,
    fields,
    offers,
    // A text that is too long stays in its field, to be shortened next time.
    clear: () =>
      typed.clear({
        except: Object.keys(problems).filter((field) => problems[field] === 'tooLong'),
      }),
    isValid: !Object.values(problems).some(Boolean),
    reach: { ...reach, wholePeriod: reach.wholePeriod && offers.period > 0 },
    setReach: (choice) => setChosen({ [row.id]: { ...reach, ...choice } }),
  };
}
