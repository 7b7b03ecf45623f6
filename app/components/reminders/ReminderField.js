import { reminderLead } from '@weekly-timetable/core';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatLead } from '../../store/reminders/wording';
import ChipChoice from '../ui/ChipChoice';
import ListRow from '../ui/ListRow';
import TextField from '../ui/TextField';
import DeviceOverride from './DeviceOverride';
import ReminderObstacle from './ReminderObstacle';
import SkipOnce from './SkipOnce';
import { useReminderOutcome } from './useReminderOutcome';

/**
 * The reminder of the editors' `form`. `edited` are the stored events that the form stands for, and
 * `saved` is the timetable with only those that Save would leave.
 */
export default function ReminderField({
  timetable,
  edited,
  saved,
  form,
  isMixed,
  error,
  onChange,
}) {
  const { t } = useTranslation();
  const defaultMin = useSelector((state) => state.settings.defaultReminderMin);
  const outcome = useReminderOutcome(timetable, edited, saved, form);
  const [typed, setTyped] = useState(null);
  const [editsFamily, setEditsFamily] = useState(false);
  // This device's own reminder is the answer, so the family's is folded away until asked for.
  const isOverridden = useSelector((state) => Boolean(state.reminders.overrides[edited[0]?.id]));
  const isFolded = isOverridden && !editsFamily && !error;
  // While the days of a series remind differently, none of the choices is the answer.
  const mode = isMixed ? null : form.reminderMode;
  const isCustom = mode === 'custom';
  const words = isMixed ? t('editor.remindersDiffer') : outcome.words;
  const hint = error || isOverridden ? undefined : words;
  const formLead = reminderLead(form, { defaultReminderMin: defaultMin });

  function setMode(reminderMode) {
    if (reminderMode === mode) return;
    setTyped(null);
    onChange({ reminderMode, reminderMin: reminderMode === 'custom' ? defaultMin : null });
  }

  function setMinutes(text) {
    setTyped(text);
    // Dropping the other characters would turn "1:30" into 130 minutes.
    const digits = text.normalize('NFKC').trim();
    onChange({ reminderMin: /^\d+$/.test(digits) ? Number(digits) : null });
  }

  return (
    <View style={styles.field}>
      {isOverridden ? <DeviceOverride events={edited} detail={outcome.words} /> : null}
      {isFolded ? (
        <ListRow
          icon={Users}
          label={t('reminders.override.family')}
          value={formLead === null ? t('editor.reminder.off') : formatLead(formLead)}
          onPress={() => setEditsFamily(true)}
        />
      ) : (
        <ChipChoice
          inline
          label={t(isOverridden ? 'reminders.override.family' : 'fields.reminderMode')}
          hint={isCustom ? undefined : hint}
          options={['default', 'off', 'custom'].map((value) => ({
            value,
            label: t(`editor.reminder.${value}`),
          }))}
          value={mode}
          onChange={setMode}
        />
      )}
      {isCustom && !isFolded ? (
        <TextField
          label={t('fields.reminderMin')}
          inputMode="numeric"
          maxLength={8}
          value={typed ?? String(form.reminderMin ?? '')}
          error={error}
          hint={hint}
          onChangeText={setMinutes}
        />
      ) : null}
      <ReminderObstacle timetable={timetable} outcome={outcome} />
      {timetable.familyGroupId && edited.length && !isOverridden ? (
        <DeviceOverride events={edited} />
      ) : null}
      {edited.length === 1 && outcome.isOn && !outcome.isMoved ? (
        <SkipOnce timetable={timetable} event={edited[0]} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
