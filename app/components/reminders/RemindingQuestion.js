import { toDateText } from '@weekly-timetable/core';
import Bell from 'lucide-react-native/icons/bell';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, useTheme } from '../../context/theme';
import {
  selectJoinedTimetables,
  selectTimetableToAskAbout,
  switchTimetable,
} from '../../store/reminders';
import { formatDate } from '../../util/time/format';
import { useNow } from '../../util/time/useNow';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

/** After joining. Each is ticked, since they all ring until there is an answer. */
function WhichTimetables({ timetables }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isOff, setOff] = useState({});
  const answer = () =>
    timetables.forEach((each) => dispatch(switchTimetable(each, !isOff[each.id])));
  return (
    <>
      <Notice style={styles.question} icon={Bell} message={t('reminders.joined.question')} />
      <View style={[styles.answers, styles.choices]}>
        {timetables.map(({ id, name }) => (
          <Button
            key={id}
            role="checkbox"
            aria-checked={!isOff[id]}
            kind="secondary"
            compact
            icon={isOff[id] ? Square : SquareCheck}
            label={name}
            style={styles.choice}
            onPress={() => setOff({ ...isOff, [id]: !isOff[id] })}
          />
        ))}
        <Button
          kind="plain"
          compact
          label={t('actions.done')}
          onPress={answer}
          style={styles.done}
        />
      </View>
    </>
  );
}

function OneTimetable({ timetable, today }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { name, from } = timetable;
  const words = from > today ? 'term' : 'keep';
  return (
    <>
      <Notice
        style={styles.question}
        icon={Bell}
        message={t(`reminders.${words}.question`, { name, date: from && formatDate(from) })}
      />
      <View style={[styles.answers, styles.buttons]}>
        {[false, true].map((isOn) => (
          <Button
            key={isOn}
            kind="plain"
            compact
            label={t(isOn ? `reminders.${words}.yes` : 'reminders.keep.whileActive')}
            onPress={() => dispatch(switchTimetable(timetable, isOn))}
          />
        ))}
      </View>
    </>
  );
}

/**
 * Asks which timetables should remind: those of a family that was joined, one that is no longer
 * active, or one whose term lies ahead. With nothing to ask, it shows `otherwise`.
 */
export default function RemindingQuestion({ style, otherwise = null }) {
  const { colors } = useTheme();
  const today = toDateText(useNow());
  const joined = useSelector(selectJoinedTimetables);
  const other = useSelector((state) => selectTimetableToAskAbout(state, today));
  if (!joined.length && !other) return otherwise;

  return (
    <View style={[styles.card, { borderColor: colors.border }, style]}>
      {joined.length ? (
        <WhichTimetables timetables={other ? [...joined, other] : joined} />
      ) : (
        <OneTimetable timetable={other} today={today} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, borderWidth: 1 },
  answers: { flexDirection: 'row', flexWrap: 'wrap' },
  buttons: { justifyContent: 'flex-end', marginTop: -6 },
  choices: { gap: 8, paddingLeft: 12, paddingBottom: 12 },
  choice: { maxWidth: '100%' },
  done: { marginLeft: 'auto' },
  question: { backgroundColor: 'transparent' },
});
