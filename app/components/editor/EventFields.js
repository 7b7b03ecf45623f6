import {
  REMINDER_FIELDS,
  TIME_FIELDS,
  eventsWithIds,
  pick,
  toDateText,
} from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIELD_HEIGHT } from '../../context/theme';
import { describeProblem } from '../../util/i18n/describeError';
import { useNow } from '../../util/time/useNow';
import { formatDays } from '../common/wording';
import ReminderField from '../reminders/ReminderField';
import FieldPair from '../ui/FieldPair';
import Notice from '../ui/Notice';
import TextField from '../ui/TextField';
import ColorSwatches from './ColorSwatches';
import DayChips from './DayChips';
import NotOnDate from './NotOnDate';
import OverlapWarning from './OverlapWarning';
import RepeatsField from './repeats/RepeatsField';
import SubjectSuggestions from './SubjectSuggestions';
import TimeRange from './TimeRange';

/**
 * Every field of an event, for both editors. `editor` comes from `useEventForm`. If no date was
 * tapped, Repeats starts from `shownDate`.
 */
export default function EventFields({ editor, shownDate }) {
  const { t } = useTranslation();
  const today = toDateText(useNow());
  const { form, editing, type, set, problems, preview, isMixed, isDeleted } = editor;
  const { timetable, edited, repeat, date = shownDate ?? today } = editing;
  const textField = (field) => ({
    label: t(`fields.${field}`),
    value: form[field] ?? '',
    placeholder: t('editor.optional'),
    error: describeProblem(field, problems[field]),
    hint: isMixed(field) ? t('editor.textDiffers') : undefined,
    onChangeText: (text) => type({ [field]: text }),
  });
  // A mode and its minutes only make sense together.
  const setReminder = (fields) => set({ ...pick(form, REMINDER_FIELDS), ...fields });
  const isNew = edited.length === 0;
  const isOneOffs = edited.length > 1 && form.date;
  const hasTimes = !problems.startMin && !problems.endMin;
  const saved = eventsWithIds(preview.timetable, preview.ids);
  const doubled = repeat?.rota
    ? []
    : form.days.filter((day) => !saved.some((event) => event.day === day));

  return (
    <View style={styles.fields}>
      {isDeleted ? <Notice tone="warning" message={t('editor.deletedMeanwhile')} /> : null}
      <TextField
        {...textField('title')}
        placeholder={t('editor.titleExample')}
        autoFocus={isNew && !timetable.events.length}
      />
      {isNew || 'title' in editing.touched ? (
        <SubjectSuggestions events={timetable.events} form={form} onPick={set} />
      ) : null}
      {form.date || repeat?.rota ? null : (
        <DayChips
          days={form.days}
          error={describeProblem('days', problems.days)}
          onToggle={editor.toggleDay}
        />
      )}
      <TimeRange form={form} problems={problems} onChange={type}>
        {isOneOffs ? null : <RepeatsField editor={editor} date={date} today={today} />}
      </TimeRange>
      {isMixed(...TIME_FIELDS) ? (
        <Notice
          message={t('editor.timesDiffer')}
          action={{ label: t('editor.useTimes'), onPress: () => set(pick(form, TIME_FIELDS)) }}
        />
      ) : null}
      <NotOnDate editor={editor} />
      {doubled.length > 0 ? (
        <Notice message={t('editor.alreadyThere', { days: formatDays(doubled) })} />
      ) : null}
      {hasTimes && (!isNew || editor.hasChanges) ? (
        <OverlapWarning {...preview} from={[today, date, form.date ?? date].sort()[0]} />
      ) : null}
      <FieldPair>
        <TextField {...textField('location')} />
        <TextField {...textField('teacher')} />
      </FieldPair>
      <TextField {...textField('note')} multiline inputStyle={styles.note} />
      <ColorSwatches
        events={timetable.events}
        value={form.color}
        onChange={(color) => set({ color })}
      />
      <ReminderField
        isMixed={isMixed(...REMINDER_FIELDS)}
        timetable={timetable}
        edited={isDeleted ? [] : edited}
        saved={{ ...preview.timetable, events: saved }}
        form={form}
        error={describeProblem('reminderMin', problems.reminderMin)}
        onChange={setReminder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 10 },
  note: { minHeight: FIELD_HEIGHT },
});
