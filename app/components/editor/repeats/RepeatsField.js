import {
  addDays,
  dateToAskAbout,
  datesOfWeek,
  mondayOf,
  newRotation,
  plannedWeeks,
  repeatKindOf,
  shownDate,
  shownDays,
  weeksToChooseFrom,
} from '@weekly-timetable/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useChoose } from '../../../context/choices';
import { TOUCH_SIZE, useTheme } from '../../../context/theme';
import { joinParts } from '../../../util/joinParts';
import { weekOptions } from '../../common/CurrentWeekChoice';
import { formatLetters } from '../../common/wording';
import ListRow from '../../ui/ListRow';
import RepeatDetails from './RepeatDetails';

const EVERY_WEEK = { date: null, weeks: null, from: null, until: null };
const FOUR_ON_FOUR_OFF = { on: 4, off: 4 };

/** The one row that says when an event happens, and below it only what its answer needs. */
export default function RepeatsField({ editor, date, today }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const choose = useChoose();
  const days = shownDays(useSelector((state) => state.settings.firstDay));
  const { form, editing, set, setRepeat } = editor;
  const { timetable, edited, base, repeat } = editing;
  const kind = repeat?.kind ?? repeatKindOf(base, timetable);
  const isMixed = !repeat && editor.isMixed('weeks', 'from', 'until');
  const isWeekly = kind !== 'once' && kind !== 'rota';
  const day = form.days[0] ?? 1;
  const mondays = weeksToChooseFrom(timetable, base, date);
  const chosenWeeks = repeat?.chosenWeeks ?? plannedWeeks(timetable, { ...form, day }, mondays);

  /** The tapped lesson's date, or else the ticked day of that week, unless it has just passed. */
  function onceDate() {
    if (edited.length && editing.date && day === base.day) return shownDate(base, date);
    const inWeek = datesOfWeek(date, days)[days.indexOf(day)];
    return inWeek < today && today <= date ? addDays(inWeek, 7) : inWeek;
  }

  function start({ kind: chosen, week }) {
    const inTerm = dateToAskAbout(timetable, date);
    const [fields, more] = {
      every: [],
      weeks: [
        { weeks: [week] },
        !timetable.rotation && {
          rotation: repeat?.rotation ?? newRotation(timetable, today),
        },
      ],
      chosen: [{}, { chosenWeeks: form.date ? [mondayOf(form.date)] : chosenWeeks }],
      between: [
        {
          weeks: (timetable.rotation && form.weeks) || null,
          from: form.from ?? inTerm,
          until: form.until ?? timetable.until ?? null,
        },
      ],
      once: [{ date: onceDate() }],
      rota: [{}, { rota: { ...FOUR_ON_FOUR_OFF, from: date } }],
    }[chosen];
    set({ ...EVERY_WEEK, ...fields });
    setRepeat({
      kind: chosen,
      bringsWeeksBack: repeatKindOf(base, timetable) === 'chosen',
      ...more,
    });
  }

  async function chooseKind() {
    const plain = (name) => ({
      label: t(`editor.repeats.${name}`),
      value: { kind: name },
      selected: kind === name,
    });
    const options = [
      plain('every'),
      ...weekOptions(timetable.rotation?.weeks ?? 2, t).map(({ label, value: week }) => ({
        label,
        value: { kind: 'weeks', week },
        selected: kind === 'weeks' && String(form.weeks) === String(week),
      })),
      plain('chosen'),
      plain('between'),
      ...(edited.length > 1 ? [] : [plain('once')]),
      ...(edited.length ? [] : [{ ...plain('rota'), detail: t('editor.repeats.rotaExample') }]),
    ].map((option) => ({ ...option, selected: option.selected && !isMixed }));
    const allYear = {
      label: t('fields.allYear'),
      detail: t('editor.repeats.allYearHint'),
      value: 'allYear',
      role: 'checkbox',
      repeats: false,
      selected: Boolean(form.allYear),
    };
    const hasTimeOff = timetable.from || timetable.until || timetable.holidays || form.allYear;
    if (hasTimeOff && isWeekly) options.push(allYear);
    const value = await choose({ title: t('editor.repeats.label'), options });
    if (value === 'allYear') set({ allYear: !form.allYear || null });
    else if (value && !options.find((option) => option.value === value).selected) start(value);
  }

  const answer =
    kind === 'weeks'
      ? t('editor.repeats.week', { letters: formatLetters(form.weeks ?? []) })
      : t(`editor.repeats.${kind}`);
  return (
    <View style={styles.field}>
      <ListRow
        icon={Repeat}
        label={t('editor.repeats.label')}
        value={
          isMixed
            ? t('editor.repeats.mixed')
            : joinParts(answer, isWeekly && form.allYear && t('editor.repeats.allYear'))
        }
        onPress={chooseKind}
        style={styles.row}
      >
        <ChevronRight size={18} color={colors.muted} style={styles.chevron} />
      </ListRow>
      {isMixed ? null : <RepeatDetails {...{ editor, kind, mondays, chosenWeeks }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 10 },
  row: { minHeight: TOUCH_SIZE },
  chevron: { marginLeft: -10 },
});
