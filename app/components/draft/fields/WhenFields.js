import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeProblem } from '../../../util/i18n/describeError';
import { formatDay, formatTime } from '../../../util/time/format';
import SwitchRow from '../../ui/SwitchRow';
import DayChips from './DayChips';
import FieldPair from '../../ui/FieldPair';
import TextField from '../../ui/TextField';

/** Day, start and end, typed in any way that `parseDay` and `parseTime` know. */
export default function WhenFields({ row, form, asksDay }) {
  const { t } = useTranslation();
  const { typed, values, problems, endsNextDay } = form;
  const [hasTouchedDay, touchDay] = useReducer(() => true, false);
  const offersNextDay =
    endsNextDay || 'endsNextDay' in typed.texts || problems.endMin === 'endBeforeStart';

  const field = (name, show, example) => {
    const value = values[name];
    const text = typed.texts[name];
    const problem = problems[name];
    const understood = text && value !== null && show(value);
    return {
      label: t(`fields.${name}`),
      error:
        problem === 'required'
          ? t('draft.field.example', { example })
          : describeProblem(name, problem),
      hint: understood && understood !== text ? `= ${understood}` : undefined,
      inputStyle: styles.input,
      autoCapitalize: 'none',
      ...typed.inputFor(name, row[name]),
    };
  };

  return (
    <>
      <FieldPair narrow>
        <TextField {...field('day', formatDay, formatDay(1))} onFocus={touchDay} />
        <TextField {...field('startMin', formatTime, '9:30')} />
        <TextField {...field('endMin', formatTime, '14:20')} />
      </FieldPair>
      {offersNextDay ? (
        <SwitchRow
          label={t('editor.endsNextDay')}
          value={endsNextDay}
          onChange={(isOn) => typed.type('endsNextDay', JSON.stringify(isOn))}
        />
      ) : null}
      {asksDay || hasTouchedDay ? (
        <DayChips
          label={t('fields.days')}
          value={values.day}
          onChange={(day) => typed.type('day', formatDay(day))}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 10 },
});
