import { isPausedOn, timetableReminds, toDateText } from '@weekly-timetable/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  askPermission,
  selectPermission,
  selectReminders,
  selectReminderSettings,
  switchTimetable,
} from '../../store/reminders';
import { formatDate } from '../../util/time/format';
import { useNow } from '../../util/time/useNow';
import Notice from '../ui/Notice';
import { settingsShortcut } from './settingsShortcut';

/** The first thing that would keep a reminder from ringing, with the way to remove it. */
export default function ReminderObstacle({ timetable, outcome = { isOn: true } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const permission = useSelector(selectPermission);
  const settings = useSelector(selectReminderSettings);
  const wasAsked = useSelector((state) => selectReminders(state).prompt !== 'unanswered');
  const today = toDateText(useNow());
  const notice = (message, action) => (
    <Notice tone="warning" icon={BellOff} message={message} action={action} />
  );

  if (permission === 'denied') return notice(t('reminders.status.denied'), settingsShortcut());
  if (!outcome.isOn) return null;
  if (permission === 'askable' && wasAsked) {
    return notice(t('reminders.status.askable'), {
      label: t('reminders.permission.allowShort'),
      onPress: () => dispatch(askPermission()),
    });
  }
  if (timetable && !timetableReminds(timetable, settings)) {
    return notice(t('reminders.outcome.timetableOff'), {
      label: t('reminders.outcome.turnOn'),
      onPress: () => dispatch(switchTimetable(timetable, true)),
    });
  }
  if (isPausedOn(today, settings)) {
    return notice(t('reminders.status.paused', { date: formatDate(settings.pausedUntil) }));
  }
  return outcome.isMuted ? notice(t('reminders.outcome.muted')) : null;
}
