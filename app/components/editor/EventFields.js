import { useTranslation } from 'react-i18next';
import { describeProblem } from '../../util/i18n/describeError';
import ReminderField from '../reminders/ReminderField';
import Notice from '../ui/Notice';
import TextField from '../ui/TextField';
import ColorSwatches from './ColorSwatches';
import DayChips from './DayChips';
import OverlapWarning from './OverlapWarning';
import OvernightOffer from './OvernightOffer';
import SubjectSuggestions from './SubjectSuggestions';
import TimeRange from './TimeRange';

/** Every field of an event, for both editors. `editor` comes from `useEventForm`. */
export default function EventFields({ timetable, edited, editor, timesNotice, onSave }) {
  const { t } = useTranslation();
  const { form, update, problems, preview, changedFields } = editor;
  const textField = (field) => ({
    label: t(`fields.${field}`),
    value: form[field],
    error: describeProblem(field, problems[field]),
    onChangeText: (text) => update({ [field]: text }),
  });
  const isNew = edited.length === 0;

  return (
    <>
      <TextField
        {...textField('title')}
        placeholder={t('editor.titleExample')}
        autoFocus={isNew && !timetable.events.length}
      />
      {isNew || changedFields.includes('title') ? (
        <SubjectSuggestions events={timetable.events} form={form} onPick={update} />
      ) : null}
      <DayChips days={form.days} error={describeProblem('days', problems.days)} onChange={update} />
      <TimeRange form={form} problems={problems} onChange={update} />
      {isNew ? <OvernightOffer form={form} onSave={onSave} /> : null}
      {timesNotice ? <Notice message={timesNotice} /> : null}
      {problems.startMin || problems.endMin ? null : <OverlapWarning {...preview} />}
      <TextField {...textField('location')} placeholder={t('editor.optional')} />
      <ColorSwatches value={form.color} onChange={update} />
      <ReminderField
        timetable={timetable}
        edited={edited}
        form={form}
        error={describeProblem('reminderMin', problems.reminderMin)}
        onChange={update}
      />
      <TextField {...textField('note')} placeholder={t('editor.optional')} multiline />
    </>
  );
}
