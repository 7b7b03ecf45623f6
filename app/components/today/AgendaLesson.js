import { useNavigation } from '@react-navigation/native';
import { MINUTES_PER_DAY, blockColors, changesOf, isMuted } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FIELD_HEIGHT, RADIUS, useTheme } from '../../context/theme';
import { selectReminderSettings } from '../../store/reminders';
import { describeChanges } from '../../store/reminders/wording';
import { joinParts } from '../../util/joinParts';
import { formatDay, formatTime } from '../../util/time/format';
import { useTimeWidth } from '../reminders/useTimeWidth';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';

export default function AgendaLesson({ timetable, occurrence, date, whose, isOver, isUnderWay }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const navigation = useNavigation();
  const timeWidth = useTimeWidth();
  const muted = useSelector((state) => isMuted(occurrence, selectReminderSettings(state)));
  const { eventId, originalDate, title, location, teacher, note, color, cancelled } = occurrence;
  const isFaded = isOver || cancelled;
  const ink = isFaded ? 'muted' : 'onBackground';
  const changes = cancelled
    ? [t('reminders.change.cancelled')]
    : describeChanges(occurrence, timetable);
  // A changed room is named among the changes.
  const isRoomNamed = !cancelled && changesOf(occurrence, timetable).includes('location');
  const night =
    occurrence.date < date
      ? t('today.beganOn', { day: formatDay(occurrence.day, 'long') })
      : occurrence.endMin > MINUTES_PER_DAY && t('editor.endsNextDay');
  const line = (words, role) =>
    words ? (
      <Text size="small" color={role}>
        {words}
      </Text>
    ) : null;

  return (
    <Tappable
      testID="agenda-row"
      onPress={() =>
        navigation.navigate('EventEditor', {
          timetableId: timetable.id,
          eventId,
          date: originalDate,
        })
      }
      style={[styles.row, isUnderWay && { backgroundColor: colors.primaryTint }]}
    >
      <View style={[styles.times, { width: timeWidth }]}>
        <Text bold color={ink} style={styles.time}>
          {formatTime(occurrence.startMin)}
        </Text>
        <Text size="small" color="muted" style={styles.time}>
          {formatTime(occurrence.endMin)}
        </Text>
      </View>
      <View
        style={[
          styles.bar,
          { backgroundColor: blockColors(color, isDark).fill },
          isFaded && styles.faded,
        ]}
      />
      <View style={styles.words}>
        <View style={styles.top}>
          <Text bold color={ink} style={[styles.title, cancelled && styles.struck]}>
            {title}
          </Text>
          {isUnderWay ? (
            <Text size="small" bold color="primary">
              {t('today.now')}
            </Text>
          ) : null}
          {whose ? (
            <Text
              size="caption"
              bold
              color={ink}
              numberOfLines={1}
              style={[styles.whose, { backgroundColor: colors.surface }]}
            >
              {whose}
            </Text>
          ) : null}
        </View>
        {line(joinParts(!isRoomNamed && location, teacher), ink)}
        {line(night, 'muted')}
        {line(joinParts(...changes), 'warning')}
        {line(note, 'muted')}
        {line(muted && !isFaded && t('today.muted'), 'muted')}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    gap: 10,
    marginHorizontal: -8,
    padding: 8,
    borderRadius: RADIUS,
  },
  times: { gap: 2 },
  time: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  bar: { width: 4, borderRadius: 2 },
  faded: { opacity: 0.4 },
  words: { flex: 1, gap: 2 },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  title: { flex: 1 },
  whose: { maxWidth: '45%', paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADIUS },
  struck: { textDecorationLine: 'line-through' },
});
