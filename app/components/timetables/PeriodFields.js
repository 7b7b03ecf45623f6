import {
  BELL_PATTERNS,
  LIMITS,
  lastPeriodNumber,
  listPeriods,
  periodNumber,
  periodProblems,
  periodsFromBells,
  withNextPeriod,
} from '@weekly-timetable/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import { formatTime } from '../../util/time/format';
import BellPatterns, { nearestPatterns } from '../common/BellPatterns';
import Button from '../ui/Button';
import FieldPair from '../ui/FieldPair';
import ListRow from '../ui/ListRow';
import Stepper from '../ui/Stepper';
import Text from '../ui/Text';
import PeriodRow from './PeriodRow';

const USUAL_COUNT = 6;

const STEPPERS = {
  lessonMin: { least: 5, most: 240, step: 5 },
  breakMin: { least: 0, most: 60, step: 5 },
  lunchAfter: { least: 1, most: 12 },
  lunchMin: { least: 0, most: 180, step: 5 },
};

/**
 * A timetable's bell times. `onChange` gets all of them. Once a pattern is chosen, a period that is
 * adjusted takes the later ones along. Until then each is changed on its own.
 */
export default function PeriodFields({ periods = {}, onChange }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const [pattern, setPattern] = useState(null);
  // Rows stay in the order that they were opened in, so that none moves while its time is typed.
  const [opened] = useState(() => listPeriods(periods).map(({ id }) => id));
  const ids = [...new Set([...opened, ...Object.keys(periods)])].filter((id) => periods[id]);
  const problems = periodProblems(periods);
  const count = lastPeriodNumber(periods) || USUAL_COUNT;

  function follow(bells, upTo = count) {
    setPattern(bells);
    onChange(periodsFromBells(periods, bells, upTo));
  }

  function change(id, fields) {
    const number = periodNumber(periods[id]);
    const isTime = Number.isInteger(fields.startMin ?? fields.endMin);
    if (!pattern || !isTime || !(number > 0)) {
      return onChange({ ...periods, [id]: { ...periods[id], ...fields } });
    }
    // An end that only follows its start is still the pattern's, and goes with the lesson length.
    const own =
      'startMin' in fields
        ? { startMin: fields.startMin }
        : { ...pattern.adjusted[number], ...fields };
    follow({ ...pattern, adjusted: { ...pattern.adjusted, [number]: own } });
  }

  function removeLast() {
    const { [ids.at(-1)]: last, ...rest } = periods;
    onChange(rest);
  }

  const stepper = (name) => (
    <Stepper
      {...STEPPERS[name]}
      label={t(`draft.bells.${name}`)}
      value={pattern[name]}
      onChange={(value) => follow({ ...pattern, [name]: value })}
    />
  );
  const listButton = (icon, key, props) => (
    <Button kind="plain" compact icon={icon} label={t(`timetables.periods.${key}`)} {...props} />
  );

  const names = nearestPatterns(BELL_PATTERNS, i18n.language);
  const startFrom = (name) => follow({ ...BELL_PATTERNS[name], name });

  if (ids.length === 0) {
    return (
      <View>
        <Text color="muted">{t('timetables.periods.start')}</Text>
        {names.map((name) => (
          <ListRow
            key={name}
            label={t(`draft.bells.pattern.${name}`)}
            detail={t('timetables.periods.summary', {
              minutes: BELL_PATTERNS[name].lessonMin,
              time: formatTime(BELL_PATTERNS[name].firstStart),
            })}
            onPress={() => startFrom(name)}
          >
            <ChevronRight size={18} color={colors.muted} />
          </ListRow>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.fields}>
      <Text size="small" color="muted">
        {t('timetables.periods.replace')}
      </Text>
      <BellPatterns names={names} chosen={pattern?.name} onChoose={startFrom} />
      {pattern ? (
        <>
          <FieldPair>
            {stepper('lessonMin')}
            {stepper('breakMin')}
          </FieldPair>
          <FieldPair>
            {stepper('lunchAfter')}
            {stepper('lunchMin')}
          </FieldPair>
          <Text size="small" color="muted">
            {t('draft.bells.adjust')}
          </Text>
        </>
      ) : null}
      {ids.map((id, index) => (
        <PeriodRow
          key={id}
          place={index + 1}
          period={periods[id]}
          problems={problems[id]}
          onChange={(fields) => change(id, fields)}
        />
      ))}
      <View style={styles.buttons}>
        {listButton(Plus, 'add', {
          disabled: ids.length >= LIMITS.periods || Object.keys(problems).length > 0,
          onPress: () => (pattern ? follow(pattern, count + 1) : onChange(withNextPeriod(periods))),
        })}
        {listButton(Minus, 'removeLast', { onPress: removeLast })}
        {listButton(undefined, 'removeAll', { kind: 'danger', onPress: () => onChange({}) })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
