import { useNavigation } from '@react-navigation/native';
import { silentEvents } from '@weekly-timetable/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectReminderSettings,
  selectRemindingTimetables,
  skipUndone,
} from '../../store/reminders';
import { joinParts } from '../../util/joinParts';
import { formatDate, formatDay, formatTime } from '../../util/time/format';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import { useShortList } from './useShortList';

const FIRST_SHOWN = 3;

export default function SilentEvents({ now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const timetables = useSelector(selectRemindingTimetables);
  const settings = useSelector(selectReminderSettings);
  const silent = useMemo(
    () => silentEvents(timetables, settings, now),
    [timetables, settings, now],
  );
  const [shown, moreButton] = useShortList(silent, FIRST_SHOWN);
  if (!silent.length) return null;

  return (
    <Section title={t('reminders.silent.title')}>
      {shown.map(({ timetable, event, reason }) => (
        <View key={`${event.id} ${event.originalDate} ${reason}`} style={styles.row}>
          <ListRow
            icon={BellOff}
            label={event.title}
            detail={joinParts(
              `${reason === 'skipped' ? formatDate(event.date) : formatDay(event.day)} ${formatTime(event.startMin)}`,
              t(`reminders.silent.${reason}`),
              timetables.length > 1 && timetable.name,
            )}
            onPress={() =>
              navigation.navigate('EventEditor', {
                timetableId: timetable.id,
                eventId: event.id,
                date: event.originalDate,
              })
            }
            style={styles.event}
          />
          {reason === 'skipped' ? (
            <Button
              kind="plain"
              compact
              label={t('actions.undo')}
              aria-label={t('reminders.skip.undoNamed', { title: event.title })}
              onPress={() => dispatch(skipUndone({ eventId: event.id, date: event.date }))}
              style={styles.undo}
            />
          ) : null}
        </View>
      ))}
      {moreButton}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  event: { flex: 1 },
  undo: { marginRight: -12 },
});
