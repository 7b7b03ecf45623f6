import { hasReminders, toDateText } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import RemindingQuestion from '../components/reminders/RemindingQuestion';
import NextReminders from '../components/reminders/NextReminders';
import RemindingTimetables from '../components/reminders/RemindingTimetables';
import ReminderOptions from '../components/reminders/ReminderOptions';
import ReminderStatus from '../components/reminders/ReminderStatus';
import SilentEvents from '../components/reminders/SilentEvents';
import TestReminder from '../components/reminders/TestReminder';
import Screen from '../components/ui/Screen';
import { selectPlan, selectReminderSettings, selectRemindingTimetables } from '../store/reminders';
import { useNow } from '../util/time/useNow';

export default function RemindersScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const today = toDateText(now);
  const plan = useSelector((state) => selectPlan(state, now));
  const reminders = plan.filter(({ items }) => items[0].timetable);
  const hadReminders = useSelector((state) =>
    selectRemindingTimetables(state).some((each) =>
      hasReminders(each, selectReminderSettings(state)),
    ),
  );
  return (
    <Screen title={t('reminders.title')}>
      <ReminderStatus
        ringing={reminders.length ? 'on' : hadReminders ? 'over' : 'none'}
        today={today}
      />
      <RemindingQuestion />
      <NextReminders reminders={reminders} now={now} />
      <SilentEvents now={now} />
      <RemindingTimetables />
      <ReminderOptions today={today} />
      <TestReminder today={today} />
    </Screen>
  );
}
