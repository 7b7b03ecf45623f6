import { REMINDER_FIELDS, TIME_FIELDS, pick } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { describeProblem } from '../../util/i18n/describeError';
import ReminderField from '../reminders/ReminderField';
import Notice from '../ui/Notice';
import TextField from '../ui/TextField';
import ColorSwatches from './ColorSwatches';
import DayChips from './DayChips';
import MixedReminders from './MixedReminders';
import OverlapWarning from './OverlapWarning';
import OvernightOffer from './OvernightOffer';
import SubjectSuggestions from './SubjectSuggestions';
import TimeRange from './TimeRange';
import { formatDays } from './wording';

/** Every field of an event, for both editors. `editor` comes from `useEventForm`. */
export default function EventFields({ timetable, edited, editor, onSave }) {
  const { t } = useTranslation();
  const { form, type, set, problems, preview, isMixed, isDeleted, doubledDays } = editor;
  const textField = (field) => ({
    label: t(`fields.${field}`),
    value: form[field],
    error: describeProblem(field, problems[field]),
    hint: isMixed(field) ? t('editor.textDiffers') : undefined,
    onChangeText: (text) => type({ [field]: text }),
  });
  // A mode and its minutes only make sense together.
  const setReminder = (fields) => set({ ...pick(form, REMINDER_FIELDS), ...fields });
  const isNew = edited.length === 0 && !isDeleted;

  return (
    <>
      {isDeleted ? <Notice tone="warning" message={t('editor.deletedMeanwhile')} /> : null}
      <TextField
        {...textField('title')}
        placeholder={t('editor.titleExample')}
        autoFocus={isNew && !timetable.events.length}
      />
      {isNew || 'title' in editor.input.touched ? (
        <SubjectSuggestions events={timetable.events} form={form} onPick={set} />
      ) : null}
      <DayChips
        days={form.days}
        error={describeProblem('days', problems.days)}
        onToggle={editor.toggleDay}
      />
      <TimeRange form={form} problems={problems} onChange={type} />
      {isNew ? <OvernightOffer form={form} onSave={onSave} /> : null}
      {isMixed(...TIME_FIELDS) ? (
        <Notice
          message={t('editor.timesDiffer')}
          action={{ label: t('editor.useTimes'), onPress: () => set(pick(form, TIME_FIELDS)) }}
        />
      ) : null}
      {doubledDays.length > 0 ? (
        <Notice message={t('editor.alreadyThere', { days: formatDays(doubledDays) })} />
      ) : null}
      {problems.startMin || problems.endMin ? null : <OverlapWarning {...preview} />}
      <TextField {...textField('location')} placeholder={t('editor.optional')} />
      <ColorSwatches value={form.color} onChange={(color) => set({ color })} />
      {isMixed(...REMINDER_FIELDS) ? (
        <MixedReminders onChange={set} />
      ) : (
        <ReminderField
          timetable={timetable}
          edited={edited}
          form={form}
          error={describeProblem('reminderMin', problems.reminderMin)}
          onChange={setReminder}
        />
      )}
      <TextField {...textField('note')} placeholder={t('editor.optional')} multiline />
    </>
  );
}
