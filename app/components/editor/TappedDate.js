import { exceptionOn, exceptionUpdate, findOccurrence, mondayOf } from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../../context/theme';
import { formatDate } from '../../util/time/format';
import Button from '../ui/Button';
import DateSheet from '../ui/DateSheet';
import Text from '../ui/Text';

/** The date that was tapped, and what can be done to it alone. `onChange` gets a change and its message. */
export default function TappedDate({ timetable, event, date, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isMoving, setMoving] = useState(false);
  const occurrence = findOccurrence(timetable, event, date);
  if (!occurrence) return null;

  const { cancelled } = occurrence;
  const isMoved = occurrence.date !== date;
  const state = cancelled ? 'cancelled' : isMoved ? 'moved' : exceptionOn(event, date) && 'changed';
  const change = (update, key) =>
    onChange({ update: [update] }, t(key, { name: occurrence.title }));
  const cancel = () =>
    change(exceptionUpdate(event, date, { status: 'cancelled' }), 'editor.date.didCancel');
  // A cancelled lesson comes back with its changes, which a second Restore then takes away.
  const restored = cancelled
    ? exceptionUpdate(event, date, { status: null })
    : { id: event.id, exceptions: { [mondayOf(date)]: null } };
  function move(target) {
    setMoving(false);
    change(
      exceptionUpdate(event, date, { date: target === date ? null : target, status: null }),
      'editor.moved',
    );
  }
  const action = (key, onPress) => (
    <Button kind="plain" compact label={t(key)} onPress={onPress} style={styles.action} />
  );

  return (
    <View style={[styles.box, { backgroundColor: state ? colors.warningTint : colors.surface }]}>
      <View style={styles.words}>
        <Text size="small" bold>
          {formatDate(occurrence.date)}
        </Text>
        {state ? (
          <Text size="small">{t(`editor.date.${state}`, { date: formatDate(date) })}</Text>
        ) : null}
      </View>
      <View style={styles.actions}>
        {state
          ? action('editor.date.restore', () => change(restored, 'editor.date.didRestore'))
          : null}
        {event.date ? null : action('editor.date.move', () => setMoving(true))}
        {cancelled ? null : action('editor.date.cancel', cancel)}
      </View>
      {isMoving ? (
        <DateSheet
          title={t('editor.date.moveTitle')}
          value={occurrence.date}
          onPick={move}
          onClose={() => setMoving(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: RADIUS,
  },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
  action: { paddingHorizontal: 8 },
});
