import { useNavigation } from '@react-navigation/native';
import {
  TIMETABLE_DEFAULTS,
  TIMETABLE_FIELDS,
  cleanText,
  fieldProblems,
  pick,
  timetableSchema,
} from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useLeaveGuard } from '../components/common/useLeaveGuard';
import HourStepper from '../components/timetables/HourStepper';
import { useCommitEdit } from '../components/common/useCommitEdit';
import Button from '../components/ui/Button';
import Screen from '../components/ui/Screen';
import SwitchRow from '../components/ui/SwitchRow';
import TextField from '../components/ui/TextField';
import { selectCurrentId } from '../store/family/selectors';
import { freshTimetable, selectTimetable } from '../store/timetables';
import { describeProblem } from '../util/i18n/describeError';

export default function TimetableEditorScreen({ route }) {
  const openedId = route.params?.timetableId;
  const timetableId = useSelector((state) => openedId && selectCurrentId(state, openedId));
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommitEdit();
  const stored = useSelector((state) => selectTimetable(state, timetableId));
  const initial = pick(stored ?? { ...TIMETABLE_DEFAULTS, name: '' }, TIMETABLE_FIELDS);
  const [changes, setChanges] = useState({});
  const form = { ...initial, ...changes };
  const changed = TIMETABLE_FIELDS.filter((field) => form[field] !== initial[field]);
  const markSaved = useLeaveGuard(changed.length > 0);
  const problems = fieldProblems(timetableSchema, form);
  const canSave = Object.keys(problems).length === 0;

  const input = (field) => ({
    label: t(`fields.${field}`),
    value: form[field],
    error:
      field === 'name' && !('name' in changes)
        ? undefined
        : describeProblem(field, problems[field]),
  });
  const setter = (field) => (value) => setChanges({ ...changes, [field]: value });

  function save() {
    if (!canSave) return;
    const values = { ...form, name: cleanText(form.name) };
    const created = !stored && freshTimetable(values);
    const fields = pick(values, changed);
    const edit = created
      ? { create: [created], activate: created.id }
      : { changes: { [timetableId]: { fields } } };
    if (changed.length && !commit(edit, t('editor.saved'))) return;
    markSaved();
    navigation.goBack();
  }

  return (
    <Screen
      title={t(timetableId ? 'timetables.editTitle' : 'timetables.newTitle')}
      footer={<Button label={t('actions.save')} disabled={!canSave} onPress={save} />}
    >
      <TextField
        {...input('name')}
        placeholder={t('timetables.nameExample')}
        autoFocus={!timetableId}
        onChangeText={setter('name')}
        onSubmitEditing={save}
      />
      <HourStepper {...input('startHour')} least={0} most={23} onChange={setter('startHour')} />
      <HourStepper {...input('endHour')} least={1} most={24} onChange={setter('endHour')} />
      <SwitchRow
        label={t('fields.hideWeekend')}
        value={form.hideWeekend}
        onChange={setter('hideWeekend')}
      />
    </Screen>
  );
}
