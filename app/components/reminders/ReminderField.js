import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ChipChoice from '../ui/ChipChoice';
import TextField from '../ui/TextField';

export default function ReminderField({ form, error, onChange }) {
  const { t } = useTranslation();
  const defaultMin = useSelector((state) => state.settings.defaultReminderMin);
  const setMode = (reminderMode) =>
    onChange({ reminderMode, reminderMin: reminderMode === 'custom' ? defaultMin : null });
  const setMinutes = (text) => {
    const digits = text.normalize('NFKC').replace(/\D/g, '');
    onChange({ reminderMin: digits ? Number(digits.slice(0, 5)) : null });
  };
  return (
    <>
      <ChipChoice
        label={t('fields.reminderMode')}
        options={['default', 'off', 'custom'].map((value) => ({
          value,
          label: t(`editor.reminder.${value}`),
        }))}
        value={form.reminderMode}
        onChange={setMode}
      />
      {form.reminderMode === 'custom' ? (
        <TextField
          label={t('fields.reminderMin')}
          inputMode="numeric"
          value={String(form.reminderMin ?? '')}
          error={error}
          onChangeText={setMinutes}
        />
      ) : null}
    </>
  );
}
