import { groupBy } from '@weekly-timetable/core';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectNeedsNames } from '../../store/reminders';
import Section from '../ui/Section';
import { formatDayHeading } from './dates';
import ReminderRow from './ReminderRow';
import { useShortList } from './useShortList';

const FIRST_SHOWN = 5;

/** One week of the plan, by day. Beyond that, the weekly reminders come round again. */
export default function NextReminders({ reminders, now }) {
  const withNames = useSelector(selectNeedsNames);
  const weekEnd = dayjs(reminders[0]?.at).add(1, 'week').valueOf();
  const rows = reminders
    .filter(({ at }) => at < weekEnd)
    .flatMap((reminder) => reminder.items.map((item) => ({ reminder, item })));
  const [shown, moreButton] = useShortList(rows, FIRST_SHOWN);
  if (!rows.length) return null;

  return (
    <View style={styles.days}>
      {Array.from(
        groupBy(shown, ({ reminder }) => reminder.date),
        ([date, ofDay]) => (
          <Section key={date} title={formatDayHeading(date, now)}>
            {ofDay.map(({ reminder, item }) => (
              <ReminderRow
                key={`${reminder.id} ${(item.event ?? item.timetable).id} ${item.event?.originalDate}`}
                reminder={reminder}
                item={item}
                withName={withNames}
              />
            ))}
          </Section>
        ),
      )}
      {moreButton}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { gap: 8 },
});
