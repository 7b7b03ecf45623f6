import { useNavigation } from '@react-navigation/native';
import { blockColors, minuteOfDate } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIELD_HEIGHT, useTheme } from '../../context/theme';
import { describePlace, summaryLine } from '../../store/reminders/wording';
import { joinParts } from '../../util/joinParts';
import { formatDate, formatTime } from '../../util/time/format';
import Button from '../ui/Button';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';
import { useCancelOrSkip } from './useCancelOrSkip';
import { useTimeWidth } from './useTimeWidth';

/** One item of a planned reminder: when it rings, and for what. */
export default function ReminderRow({ reminder, item, withName }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const navigation = useNavigation();
  const cancelOrSkip = useCancelOrSkip();
  const { event, timetable, tomorrow } = item;
  const isSnooze = reminder.id.startsWith('snooze');
  const time = formatTime(minuteOfDate(new Date(reminder.at)));
  const timeWidth = useTimeWidth();
  const title = event?.title ?? t('reminders.summary.label');
  const detail = joinParts(
    isSnooze && t('reminders.next.snoozed'),
    event
      ? t(`reminders.next.${tomorrow ? 'startsNextDay' : 'starts'}`, {
          time: formatTime(event.startMin),
        })
      : summaryLine(item.events),
    ...(event ? describePlace(event, timetable) : []),
    withName && timetable.name,
  );

  const open = () =>
    navigation.navigate('EventEditor', {
      timetableId: timetable.id,
      eventId: event.id,
      date: event.originalDate,
    });

  const Box = event ? Tappable : View;
  return (
    <View testID="next-reminder" style={styles.row}>
      <Box onPress={event && open} style={styles.main}>
        <Text bold style={[styles.time, { minWidth: timeWidth }]}>
          {time}
        </Text>
        <View
          style={[
            styles.bar,
            { backgroundColor: event ? blockColors(event.color, isDark).fill : colors.outline },
          ]}
        />
        <View style={styles.words}>
          <Text numberOfLines={2}>{title}</Text>
          <Text size="small" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        </View>
      </Box>
      {event && !isSnooze ? (
        <Button
          kind="plain"
          compact
          label={t('reminders.skip.short')}
          aria-label={t('reminders.skip.named', { title, date: formatDate(reminder.date), time })}
          onPress={() => cancelOrSkip(timetable, event)}
          style={styles.skip}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
  },
  time: { maxWidth: '40%', textAlign: 'right', fontVariant: ['tabular-nums'] },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
  words: { flex: 1, gap: 2 },
  skip: { marginRight: -12 },
});
