import { DAYS, HALF_DAY, canShiftTimes } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { draftCorrected } from '../../store/draft';
import { formatDay } from '../../util/time/format';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import Text from '../ui/Text';

/** Takes Save's place while rows are being selected: picks many at once, and moves them. */
export default function SelectionBar({ view: { entries, markedIds, toggle, setSelection, open } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const rows = entries.map(({ row }) => row);
  const marked = new Set(markedIds);
  const selected = rows.filter(({ id }) => marked.has(id));

  const ids = selected.map(({ id }) => id);

  const groups = [
    [t('draft.select.all'), rows],
    ...DAYS.map((day) => [formatDay(day), rows.filter((row) => row.day === day)]),
  ].filter(([, members]) => members.length);
  const correct = (type, input) => () => dispatch(draftCorrected({ type, ids, ...input }));
  // Only one of the two directions can keep a lesson within its day.
  const minutes =
    selected.length && selected.every((row) => canShiftTimes(row, -HALF_DAY))
      ? -HALF_DAY
      : HALF_DAY;
  const action = (name, onPress, isPossible = true) => (
    <Button
      kind="secondary"
      compact
      label={t(`draft.select.${name}`)}
      disabled={!selected.length || !isPossible}
      onPress={onPress}
      style={styles.action}
    />
  );

  return (
    <>
      <View style={styles.row}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.groups}
        >
          {groups.map(([label, members]) => (
            <Chip
              key={label}
              label={label}
              selected={members.every(({ id }) => marked.has(id))}
              onPress={() => toggle(members.map(({ id }) => id))}
            />
          ))}
        </ScrollView>
      </View>
      <View style={[styles.row, styles.actions]}>
        {action('dayEarlier', correct('shiftDays', { days: -1 }))}
        {action('dayLater', correct('shiftDays', { days: 1 }))}
        {action(
          minutes > 0 ? 'hoursLater' : 'hoursEarlier',
          correct('shiftTimes', { minutes }),
          selected.every((row) => canShiftTimes(row, minutes)),
        )}
        {action('room', () => open({ type: 'room', ids }))}
      </View>
      <View style={styles.row}>
        <Text role="status" aria-live="polite" bold style={styles.count}>
          {t('draft.select.count', { number: selected.length })}
        </Text>
        <Button
          compact
          label={t('actions.done')}
          onPress={() => setSelection(null)}
          style={styles.done}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  groups: { gap: 6 },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, paddingHorizontal: 8 },
  count: { flex: 1 },
  done: { minWidth: 110 },
});
