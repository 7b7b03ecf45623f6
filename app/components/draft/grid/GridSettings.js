import { MOST_GRID_STEPS, setLayout, setStepCount } from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../../context/theme';
import ChipChoice from '../../ui/ChipChoice';
import Field from '../../ui/Field';
import SwitchRow from '../../ui/SwitchRow';
import TextField from '../../ui/TextField';
import DayChips from '../fields/DayChips';
import FieldPair from '../../ui/FieldPair';
import { TYPED } from '../fields/useTypedFields';

const LAYOUTS = ['daysAcross', 'daysDown', 'list'];
const COUNTS = { days: TYPED.count(14), times: TYPED.count(MOST_GRID_STEPS) };

/** A number or time that takes effect as it is typed. Emptied, it goes back to what was read. */
function LiveField({ label, kind, value, onChange }) {
  const { t } = useTranslation();
  const [text, setText] = useState(null);
  const isWrong = Boolean(text) && kind.read(text) === null;
  const help = kind.range
    ? t('draft.field.range', kind.range)
    : t('draft.field.example', { example: '8:50' });
  function type(next) {
    setText(next);
    if (!next || kind.read(next) !== null) onChange(next ? kind.read(next) : undefined);
  }

  return (
    <TextField
      label={label}
      value={text ?? (value === null ? '' : kind.show(value))}
      error={isWrong && help}
      inputMode={kind.inputMode}
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={type}
      onBlur={() => setText(null)}
      inputStyle={styles.input}
    />
  );
}

/** Which way the days run, how many days and periods there are, and where each begins. */
export default function GridSettings({ page, onChange }) {
  const { table } = page;
  const { t } = useTranslation();
  const set = (field) => (value) => onChange({ ...table, [field]: value });
  const axes =
    table.layout === 'daysDown'
      ? { days: 'rows', times: 'columns' }
      : { days: 'columns', times: 'rows' };
  const count = (what) => (
    <LiveField
      label={t(`draft.grid.${what}`)}
      kind={COUNTS[what]}
      value={table[axes[what]].length - 1}
      onChange={(steps) => steps && onChange(setStepCount(table, axes[what], steps))}
    />
  );
  const [first, second] = page.times;
  const layouts = (
    <ChipChoice
      options={LAYOUTS.map((value) => ({ value, label: t(`draft.grid.layouts.${value}`) }))}
      value={table.layout}
      onChange={(layout) => onChange(setLayout(table, layout))}
    />
  );
  if (table.layout === 'list') return layouts;

  return (
    <>
      {layouts}
      <FieldPair narrow>
        {count('days')}
        {count('times')}
      </FieldPair>
      <Field label={t('draft.grid.firstDay')}>
        <DayChips
          label={t('draft.grid.firstDay')}
          value={table.firstDay ?? page.days[0]?.day}
          onChange={set('firstDay')}
        />
      </Field>
      <FieldPair narrow>
        <LiveField
          label={t('draft.grid.firstPeriod')}
          kind={TYPED.period}
          value={table.firstPeriod ?? first?.period ?? null}
          onChange={set('firstPeriod')}
        />
        <LiveField
          label={t('draft.bells.firstStart')}
          kind={TYPED.start(9 * 60)}
          value={table.firstStart ?? first?.start ?? null}
          onChange={(firstStart) => {
            const printed = second?.start - first?.start;
            const step = table.step ?? (first?.start && printed > 0 ? printed : 60);
            onChange({ ...table, firstStart, step });
          }}
        />
        {table.firstStart === undefined ? null : (
          <LiveField
            label={t('draft.grid.step')}
            kind={TYPED.length}
            value={table.step}
            onChange={(step) => step && set('step')(step)}
          />
        )}
      </FieldPair>
      <SwitchRow
        label={t('draft.grid.ruler')}
        detail={t('draft.grid.rulerHint')}
        value={Boolean(table.ruler)}
        onChange={set('ruler')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_SIZE, paddingVertical: 6, paddingHorizontal: 10 },
});
