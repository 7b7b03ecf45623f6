import { BELL_PATTERNS, bellPeriods, bellTimes, fitsInDay } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { draftCorrected, selectLastBells } from '../../../store/draft';
import BellPatterns, { nearestPatterns } from '../../common/BellPatterns';
import Button from '../../ui/Button';
import Sheet from '../../ui/Sheet';
import Text from '../../ui/Text';
import BellPeriod from './BellPeriod';
import FieldPair from '../../ui/FieldPair';
import TextField from '../../ui/TextField';
import { TYPED, useTypedFields } from '../fields/useTypedFields';

const DAY_KINDS = {
  lessonMin: TYPED.length,
  breakMin: TYPED.pause,
  lunchAfter: TYPED.period,
  lunchMin: TYPED.pause,
};

/** A pattern with what was typed over it. A period's own fields are named like `3 startMin`. */
function withTyped(pattern, changes) {
  const bells = { ...pattern, adjusted: { ...pattern.adjusted } };
  for (const [name, value] of Object.entries(changes)) {
    const [period, field] = name.split(' ');
    if (value === null) continue;
    if (field) bells.adjusted[period] = { ...bells.adjusted[period], [field]: value };
    else bells[name] = value;
  }
  return bells;
}

export default function BellSheet({ draft, onClose }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const last = useSelector(selectLastBells);
  const patterns = { ...(last && { last }), ...BELL_PATTERNS };
  const names = nearestPatterns(patterns, i18n.language);
  const choice = useTypedFields('bell pattern', { name: TYPED.text });
  const chosen = names.find((name) => name === choice.changes.name) ?? names[0];

  const [first, final] = bellPeriods(draft.rows);
  const periods = Array.from({ length: final - first + 1 }, (_, index) => first + index);
  const usual = bellTimes(patterns[chosen], final);
  const periodKinds = periods.flatMap((period) => [
    [`${period} startMin`, TYPED.start(usual[period].startMin)],
    [`${period} endMin`, TYPED.end(usual[period].endMin)],
  ]);
  const typed = useTypedFields('bells', {
    firstStart: TYPED.start(patterns[chosen].firstStart),
    ...DAY_KINDS,
    ...Object.fromEntries(periodKinds),
  });
  const bells = withTyped(patterns[chosen], typed.changes);
  const times = bellTimes(bells, final);
  const typedValues = Object.values(typed.changes);
  const isValid =
    !typedValues.includes(null) && periods.every((period) => fitsInDay(times[period]));

  const choose = (name) => {
    choice.type('name', name);
    typed.clear();
  };
  const apply = () => {
    dispatch(draftCorrected({ type: 'setBells', bells }));
    choice.clear();
    typed.clear();
    onClose();
  };
  const field = (name) => {
    const range = DAY_KINDS[name]?.range;
    const help = range
      ? t('draft.field.range', range)
      : t('draft.field.example', { example: '8:50' });
    return {
      label: t(`draft.bells.${name}`),
      error: typed.changes[name] === null && help,
      ...typed.inputFor(name, bells[name]),
    };
  };

  return (
    <Sheet
      title={t('draft.bells.title')}
      onClose={typedValues.length && isValid ? apply : onClose}
      footer={<Button label={t('draft.bells.apply')} disabled={!isValid} onPress={apply} />}
    >
      <BellPatterns names={names} chosen={chosen} onChoose={choose} />
      <FieldPair narrow>
        <TextField {...field('firstStart')} />
        <TextField {...field('lessonMin')} />
        <TextField {...field('breakMin')} />
      </FieldPair>
      <FieldPair narrow>
        <TextField {...field('lunchAfter')} />
        <TextField {...field('lunchMin')} />
      </FieldPair>
      <Text size="small" color="muted">
        {t('draft.bells.adjust')}
      </Text>
      {periods.map((period) => (
        <BellPeriod key={period} period={period} times={times[period]} typed={typed} />
      ))}
    </Sheet>
  );
}
