import { useRoute } from '@react-navigation/native';
import { isSkipped, occurrenceToSkip, reminderLead } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { reminderSkipped, selectReminderSettings, skipUndone } from '../../store/reminders';
import { formatDate } from '../../util/time/format';
import { useNow } from '../../util/time/useNow';
import SwitchRow from '../ui/SwitchRow';

/** Silences one reminder of a saved event on this device. It takes effect at once, without Save. */
export default function SkipOnce({ timetable, event }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { params } = useRoute();
  const now = useNow();
  const settings = useSelector(selectReminderSettings);
  const occurrence =
    reminderLead(event, settings) !== null &&
    occurrenceToSkip(timetable, event, settings, now, params.date);
  if (!occurrence) return null;

  const { eventId, date } = occurrence;
  const skipped = isSkipped(occurrence, settings);
  return (
    <SwitchRow
      label={t('reminders.skip.label')}
      detail={t(`reminders.skip.${skipped ? 'skipped' : 'hint'}`, { date: formatDate(date) })}
      value={skipped}
      onChange={(isOn) => dispatch((isOn ? reminderSkipped : skipUndone)({ eventId, date }))}
    />
  );
}
