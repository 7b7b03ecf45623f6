import { useNavigation } from '@react-navigation/native';
import { changesBetween, periodProblems, periodsSchema } from '@weekly-timetable/core';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showWeek } from '../components/common/showWeek';
import { useCommitEdit } from '../components/common/useCommitEdit';
import { useLeaveGuard } from '../components/common/useLeaveGuard';
import { useOpenedTimetable } from '../components/editor/useOpenedTimetable';
import PeriodFields from '../components/timetables/PeriodFields';
import LessonFill from '../components/timetables/quickFill/LessonFill';
import ShiftFill from '../components/timetables/quickFill/ShiftFill';
import { useFilling } from '../components/timetables/quickFill/useFilling';
import { useLessonsToMove } from '../components/timetables/useLessonsToMove';
import Button from '../components/ui/Button';
import ChipChoice from '../components/ui/ChipChoice';
import Screen from '../components/ui/Screen';

const VIEWS = ['bells', 'lessons', 'shifts'];

export default function QuickFillScreen({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommitEdit();
  const askToMove = useLessonsToMove();
  const { timetable: stored } = useOpenedTimetable(route.params);
  const { timetable, change, hasChanges, make, undo } = useFilling(stored);
  const [view, setView] = useState(stored.periods || stored.events.length ? 'lessons' : 'bells');
  // Bell times are one step, made on leaving them, since they can be wrong while they are typed.
  const [bells, setBells] = useState(null);
  const markSaved = useLeaveGuard(hasChanges || Boolean(bells));
  const bellsAreValid = !bells || Object.keys(periodProblems(bells)).length === 0;

  async function show(next) {
    if (next === view || !bellsAreValid) return;
    if (bells) {
      const periods = periodsSchema.parse(bells);
      const update = await askToMove(timetable, periods);
      if (!update) return;
      make({ fields: changesBetween(timetable, { periods }, ['periods']), update });
      setBells(null);
    }
    setView(next);
  }

  function save() {
    if (hasChanges && !commit({ changes: { [stored.id]: change } }, t('editor.saved'))) return;
    markSaved();
    showWeek(navigation);
  }

  const periods = bells ?? timetable.periods;
  const footer =
    view === 'bells' ? (
      <Button
        label={t(
          Object.keys(periods ?? {}).length ? 'draft.bells.apply' : 'timetables.fill.useHours',
        )}
        disabled={!bellsAreValid}
        onPress={() => show('lessons')}
      />
    ) : (
      <View style={styles.buttons}>
        <Button
          repeats
          kind="secondary"
          icon={Undo}
          label={t('actions.undo')}
          disabled={!undo}
          onPress={undo}
        />
        <Button label={t('actions.save')} onPress={save} style={styles.save} />
      </View>
    );

  return (
    <Screen title={t('week.quickFill')} footer={footer}>
      <View style={styles.content}>
        <ChipChoice
          options={VIEWS.map((value) => ({ value, label: t(`timetables.fill.view.${value}`) }))}
          value={view}
          onChange={show}
        />
        {view === 'bells' ? <PeriodFields periods={periods} onChange={setBells} /> : null}
        {view === 'lessons' ? <LessonFill timetable={timetable} onChange={make} /> : null}
        {view === 'shifts' ? (
          <ShiftFill timetable={timetable} opensAt={route.params.shownDate} onChange={make} />
        ) : null}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, marginTop: -12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  save: { flexGrow: 1 },
});
