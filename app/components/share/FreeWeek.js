import {
  addDays,
  compareTimetables,
  datesOfWeek,
  firstOccurrenceFrom,
  isWeekend,
  longestGaps,
  minuteOfDate,
  shownDays,
  toDateText,
  weekdayOn,
} from '@weekly-timetable/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSettings } from '../../store/settings';
import { selectScope } from '../../store/share';
import { joinParts } from '../../util/joinParts';
import { formatDateRange } from '../../util/time/format';
import { useNow } from '../../util/time/useNow';
import Button from '../ui/Button';
import DateSheet from '../ui/DateSheet';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import BusyChart from './BusyChart';
import FreeTimeOptions from './FreeTimeOptions';
import GapList from './GapList';
import TogetherList from './TogetherList';

/** One week of several `people`, each `{ id, name, color, timetable }`. */
export default function FreeWeek({ people }) {
  const { t } = useTranslation();
  const now = useNow();
  const { firstDay } = useSelector(selectSettings);
  const [chosenDate, setChosenDate] = useState(null);
  const [isPicking, setPicking] = useState(false);
  const scope = useSelector(selectScope);

  const today = toDateText(now);
  const week = datesOfWeek(chosenDate ?? today, shownDays(firstDay));
  const range = { from: week[0], until: week[6] };
  const timetables = people.map(({ timetable }) => timetable);
  const days = compareTimetables(timetables, range, scope).filter(
    ({ date }) => scope.withWeekend || !isWeekend(weekdayOn(date)),
  );
  // What is left of today starts at a time that people would name. A past week is shown whole.
  const minute = Math.ceil(minuteOfDate(now) / 5) * 5;
  const since = range.until < today ? { date: range.from, minute: 0 } : { date: today, minute };
  const title = formatDateRange(range.from, range.until);
  const ended = people.filter(({ timetable }) => !firstOccurrenceFrom(timetable, range.from));

  const arrow = (icon, label, step) => (
    <IconButton
      repeats
      icon={icon}
      label={label}
      onPress={() => setChosenDate(addDays(week[0], step))}
    />
  );

  return (
    <>
      <View>
        <View style={styles.bar}>
          <ListRow
            bold
            label={title}
            aria-label={`${title}, ${t('week.goToDate')}`}
            onPress={() => setPicking(true)}
            style={styles.title}
          />
          {week.includes(today) ? null : (
            <Button
              kind="plain"
              compact
              label={t('week.today')}
              onPress={() => setChosenDate(null)}
            />
          )}
          {arrow(ChevronLeft, t('week.previousWeek'), -7)}
          {arrow(ChevronRight, t('week.nextWeek'), 7)}
        </View>
        {ended.length ? (
          <Notice
            message={t('share.free.ended', { names: joinParts(...ended.map(({ name }) => name)) })}
          />
        ) : null}
        <BusyChart days={days} people={people} hours={scope} />
        <FreeTimeOptions scope={scope} />
      </View>
      <GapList gaps={longestGaps(days, since)} />
      <TogetherList days={days} people={people} />
      {isPicking ? (
        <DateSheet
          title={t('week.goToDate')}
          value={chosenDate ?? today}
          onClose={() => setPicking(false)}
          onPick={(date) => {
            setPicking(false);
            setChosenDate(date);
          }}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
