import { useNavigation } from '@react-navigation/native';
import { hiddenLessons } from '@weekly-timetable/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useCommitEdit } from '../components/common/useCommitEdit';
import { useLeaveGuard } from '../components/common/useLeaveGuard';
import Holidays from '../components/timetables/Holidays';
import PeriodFields from '../components/timetables/PeriodFields';
import RotationFields from '../components/timetables/RotationFields';
import TermFields from '../components/timetables/TermFields';
import { useLessonsToMove } from '../components/timetables/useLessonsToMove';
import { useTimetableForm } from '../components/timetables/useTimetableForm';
import Button from '../components/ui/Button';
import FieldPair from '../components/ui/FieldPair';
import ListRow from '../components/ui/ListRow';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import Stepper from '../components/ui/Stepper';
import SwitchRow from '../components/ui/SwitchRow';
import TextField from '../components/ui/TextField';
import { selectCurrentId } from '../store/family/selectors';
import { selectTimetable } from '../store/timetables';
import { describeProblem } from '../util/i18n/describeError';
import { formatTime } from '../util/time/format';

/** Without a `timetableId` it makes a new timetable. With `addHoliday` it opens on a new holiday. */
export default function TimetableEditorScreen({ route }) {
  const { timetableId, addHoliday } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommitEdit();
  const askToMove = useLessonsToMove();
  const current = useSelector((state) =>
    selectTimetable(state, selectCurrentId(state, timetableId)),
  );
  // One that is deleted meanwhile stays as it was opened, and Save says that it has gone.
  const [opened] = useState(current);
  const editor = useTimetableForm(current ?? opened);
  const { form, problems, set, canSave, hasChanges } = editor;
  const [wantsPeriods, setWantsPeriods] = useState(false);
  const markSaved = useLeaveGuard(hasChanges);
  const hidden = hiddenLessons(editor.before, form);

  const input = (field) => ({
    label: t(`fields.${field}`),
    value: form[field],
    error: describeProblem(field, problems[field]),
  });
  const hour = (field, least, most) => (
    <Stepper
      {...input(field)}
      time={formatTime(form[field] * 60)}
      least={least}
      most={most}
      onChange={(value) => set({ [field]: value })}
    />
  );

  async function save() {
    const moves = canSave && (await askToMove(editor.before, form.periods));
    if (!moves || (hasChanges && !commit(editor.toEdit(moves), t('editor.saved')))) return;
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
        onChangeText={(name) => set({ name })}
        onSubmitEditing={save}
      />
      <FieldPair>
        {hour('startHour', 0, 23)}
        {hour('endHour', 1, 24)}
      </FieldPair>
      <SwitchRow
        label={t('fields.hideWeekend')}
        value={form.hideWeekend}
        onChange={(hideWeekend) => set({ hideWeekend })}
      />
      <Section title={t('timetables.dates')}>
        <TermFields editor={editor} hidden={hidden.byTerm} />
        <RotationFields editor={editor} hidden={hidden.byRotation} />
      </Section>
      <Section title={t('fields.holidays')}>
        <Holidays
          holidays={form.holidays}
          startsOnNew={addHoliday}
          onChange={(holidays) => editor.setMap('holidays', holidays)}
        />
      </Section>
      <Section title={t('draft.bells.title')}>
        {form.periods || wantsPeriods ? (
          <PeriodFields
            periods={form.periods}
            onChange={(periods) => editor.setMap('periods', periods)}
          />
        ) : (
          <ListRow
            icon={Plus}
            color="primary"
            label={t('timetables.periods.addAll')}
            onPress={() => setWantsPeriods(true)}
          />
        )}
      </Section>
    </Screen>
  );
}
