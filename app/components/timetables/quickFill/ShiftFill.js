import {
  SHIFTS,
  blockColors,
  eventSchema,
  fieldProblems,
  findSubject,
  paletteOf,
  pick,
  shiftsOn,
  toggleShift,
} from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../context/theme';
import { newId } from '../../../util/newId';
import TimeRange from '../../editor/TimeRange';
import Calendar from '../../ui/Calendar';
import ChipChoice from '../../ui/ChipChoice';

const COLORS = { early: 'yellow', late: 'coral', night: 'blue' };
const REMEMBERED = ['title', 'location', 'color', 'startMin', 'endMin'];

/** Stamps Early, Late and Night on dates. A shift starts with the times that it was last given. */
export default function ShiftFill({ timetable, opensAt, onChange }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [chosen, setChosen] = useState('early');
  const [shifts, setShifts] = useState(() =>
    Object.fromEntries(
      Object.entries(SHIFTS).map(([name, times]) => {
        const title = t(`timetables.fill.shift.${name}`);
        const known = findSubject(timetable.events, title);
        const color = paletteOf(timetable.events)[COLORS[name]];
        return [name, known ? pick(known, REMEMBERED) : { title, color, ...times }];
      }),
    ),
  );
  const shift = shifts[chosen];
  const all = Object.values(shifts);
  const problems = fieldProblems(eventSchema, { ...shift, day: 1 });

  function markOn(date) {
    const [found] = shiftsOn(timetable, date, all);
    return found && { label: found.title, ...blockColors(found.color, isDark) };
  }

  function stamp(date) {
    if (Object.keys(problems).length === 0)
      onChange(toggleShift(timetable, shift, date, all, newId));
  }

  return (
    <>
      <ChipChoice
        label={t('timetables.fill.stampHint')}
        options={Object.entries(shifts).map(([value, { title, color }]) => ({
          value,
          label: title,
          dot: color,
        }))}
        value={chosen}
        onChange={setChosen}
      />
      <Calendar opensAt={opensAt} markOn={markOn} onPick={stamp} />
      <TimeRange
        key={chosen}
        form={shift}
        problems={problems}
        onChange={(times) => setShifts({ ...shifts, [chosen]: { ...shift, ...times } })}
      />
    </>
  );
}
