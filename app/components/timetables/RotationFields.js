import {
  LIMITS,
  dateToAskAbout,
  keepWeekChange,
  newRotation,
  readRotation,
  toDateText,
  toDayNumber,
} from '@weekly-timetable/core';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChoose } from '../../context/choices';
import { useNow } from '../../util/time/useNow';
import CurrentWeekChoice, { weekOptions } from '../common/CurrentWeekChoice';
import Notice from '../ui/Notice';
import Stepper from '../ui/Stepper';
import SwitchRow from '../ui/SwitchRow';

export default function RotationFields({ editor, hidden }) {
  const { t } = useTranslation();
  const choose = useChoose();
  const { form, before, set, keptWeek, setKeptWeek, setCurrentWeek } = editor;
  const { rotation } = form;
  const today = toDateText(useNow());
  const deletedBy = (week) => keepWeekChange(before, week).remove.length;

  const turnOn = () => set({ rotation: before.rotation ?? newRotation(form, today) });

  async function turnOff() {
    if (before.rotation && before.events.some(({ weeks, date }) => weeks && !date)) {
      const options = weekOptions(before.rotation.weeks, t).map((option) => ({
        ...option,
        detail: t('timetables.rotation.deletes', { count: deletedBy(option.value) }),
      }));
      const all = { value: 'all', label: t('timetables.rotation.keepAll') };
      const week = await choose({
        title: t('timetables.rotation.keep'),
        options: [...options, all],
      });
      if (!week) return;
      setKeptWeek(week);
    }
    set({ rotation: null });
  }

  /** The present week keeps its letter, which counting differently from the start would change. */
  function recount(changes) {
    const date = dateToAskAbout(form, today);
    const { week } = readRotation(form)(toDayNumber(date));
    setCurrentWeek({ date, week });
    set({ rotation: { ...rotation, ...changes } });
  }

  return (
    <View style={styles.fields}>
      <SwitchRow
        icon={Repeat}
        label={t('fields.rotation')}
        detail={t('timetables.rotation.hint')}
        value={Boolean(rotation)}
        onChange={(isOn) => (isOn ? turnOn() : turnOff())}
      />
      {rotation ? (
        <>
          <CurrentWeekChoice timetable={form} onChange={setCurrentWeek} />
          <Stepper
            label={t('timetables.rotation.length')}
            value={rotation.weeks}
            least={2}
            most={LIMITS.weeks}
            onChange={(weeks) => recount({ weeks })}
          />
          {hidden > 0 ? (
            <Notice tone="warning" message={t('timetables.rotation.hides', { count: hidden })} />
          ) : null}
          <SwitchRow
            label={t('fields.skipsHolidays')}
            detail={t('timetables.rotation.skipsHint')}
            value={rotation.skipsHolidays}
            onChange={(skipsHolidays) => recount({ skipsHolidays })}
          />
        </>
      ) : null}
      {!rotation && keptWeek && deletedBy(keptWeek) > 0 ? (
        <Notice
          tone="warning"
          message={t('timetables.rotation.deletes', { count: deletedBy(keptWeek) })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8 },
});
