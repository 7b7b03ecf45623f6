import { comingSkips, nextRemindedDate, reminderLead } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { reminderSkipped, selectReminderSettings, skipUndone } from '../../store/reminders';
import { formatDate } from '../../util/time/format';
import { useNow } from '../../util/time/useNow';
import SwitchRow from '../ui/SwitchRow';

/** Silences the next reminder of a saved event. It takes effect at once, without Save. */
export default function SkipOnce({ event }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const now = useNow();
  const settings = useSelector(selectReminderSettings);
  const lead = reminderLead(event, settings);
  if (lead === null) return null;

  const [skip] = comingSkips(event, settings, now);
  const date = skip?.date ?? nextRemindedDate(event, lead, settings, now);
  return (
    <SwitchRow
      label={t('reminders.skip.label')}
      detail={t(`reminders.skip.${skip ? 'skipped' : 'hint'}`, { date: formatDate(date) })}
      value={Boolean(skip)}
      onChange={(isOn) =>
        dispatch((isOn ? reminderSkipped : skipUndone)({ eventId: event.id, date }))
      }
    />
  );
}
