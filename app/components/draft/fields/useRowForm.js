import {
  eventSchema,
  fieldProblems,
  isSharedQuestion,
  othersOfPeriod,
  othersOfSubject,
} from '@weekly-timetable/core';
import { useMemo, useState } from 'react';
import { TYPED, useTypedFields } from './useTypedFields';

const KINDS = {
  title: TYPED.text,
  location: TYPED.text,
  day: TYPED.day,
  startMin: TYPED.start,
  endMin: TYPED.end,
};
const USUAL_REACH = { wholeSubject: true, wholePeriod: false };

/** The row editor's state: what was typed, what is wrong with it, and how far it should reach. */
export function useRowForm(draft, { row, errors }) {
  const typed = useTypedFields(KINDS, row.id);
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
    isValid: !Object.values(problems).some(Boolean),
    reach: { ...reach, wholePeriod: reach.wholePeriod && offers.period > 0 },
    setReach: (choice) => setChosen({ [row.id]: { ...reach, ...choice } }),
  };
}
