import { pick, rotationWithWeek } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { describeProblem } from '../../../util/i18n/describeError';
import CurrentWeekChoice, { weekOptions } from '../../common/CurrentWeekChoice';
import DateRangeFields from '../../common/DateRangeFields';
import ChipSet from '../../ui/ChipSet';
import DateField from '../../ui/DateField';
import ChosenWeeks from './ChosenWeeks';
import RotaFields from './RotaFields';

/** The fields that go with the `kind` of repeat. Every week, in a plain timetable, has none. */
export default function RepeatDetails({ editor, kind, mondays, chosenWeeks }) {
  const { t } = useTranslation();
  const { form, editing, problems, set, setRepeat } = editor;
  const { timetable, repeat } = editing;
  const { rotation } = timetable;
  const updateRepeat = (changes) => setRepeat({ ...repeat, kind, ...changes });

  if (kind === 'once') {
    return (
      <DateField
        label={t('fields.date')}
        value={form.date}
        onChange={(date) => {
          set({ date });
          // A cancellation was for the old date.
          updateRepeat();
        }}
      />
    );
  }
  if (kind === 'rota') {
    return (
      <RotaFields
        timetable={timetable}
        rota={repeat.rota}
        problems={problems}
        onChange={(changes) => updateRepeat({ rota: { ...repeat.rota, ...changes } })}
      />
    );
  }

  const proposed = { ...timetable, rotation: repeat?.rotation };
  const allWeeks = weekOptions(rotation?.weeks ?? 0, t);
  const hasWeekChips = rotation && (kind === 'between' || (kind === 'weeks' && rotation.weeks > 2));
  return (
    <>
      {proposed.rotation && !rotation ? (
        <CurrentWeekChoice
          timetable={proposed}
          onChange={({ date, week }) =>
            updateRepeat({ rotation: rotationWithWeek(proposed, date, week) })
          }
        />
      ) : null}
      {kind === 'between' ? (
        <DateRangeFields
          range={form}
          problems={problems}
          onChange={(end) => {
            set({ ...pick(form, ['from', 'until']), ...end });
            updateRepeat();
          }}
        />
      ) : null}
      {hasWeekChips ? (
        <ChipSet
          label={t('fields.weeks')}
          options={allWeeks}
          values={form.weeks ?? allWeeks.map(({ value }) => value)}
          onChange={(weeks) => {
            if (weeks.length)
              set({ weeks: kind === 'between' && weeks.length === rotation.weeks ? null : weeks });
          }}
        />
      ) : null}
      {kind === 'chosen' ? (
        <ChosenWeeks
          timetable={timetable}
          day={form.days[0] ?? 1}
          mondays={mondays}
          values={chosenWeeks}
          error={describeProblem('weeks', problems.weeks)}
          onChange={(weeks) => updateRepeat({ chosenWeeks: weeks })}
        />
      ) : null}
    </>
  );
}
