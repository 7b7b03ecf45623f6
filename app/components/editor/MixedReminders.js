import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ChipChoice from '../ui/ChipChoice';

/** Stands in for the reminder field while the days of a series remind differently. */
export default function MixedReminders({ onChange }) {
  const { t } = useTranslation();
  const defaultMin = useSelector((state) => state.settings.defaultReminderMin);
  return (
    <ChipChoice
      label={t('fields.reminderMode')}
      hint={t('editor.remindersDiffer')}
      options={['default', 'off', 'custom'].map((value) => ({
        value,
        label: t(`editor.reminder.${value}`),
      }))}
      onChange={(reminderMode) =>
        onChange({ reminderMode, reminderMin: reminderMode === 'custom' ? defaultMin : null })
      }
    />
  );
}
