import { addDays, firstOccurrenceFrom, timetableReminds, toDateText } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AgendaDay from '../components/today/AgendaDay';
import Screen from '../components/ui/Screen';
import { selectNamedTimetables, selectReminderSettings } from '../store/reminders';
import { useNow } from '../util/time/useNow';

/** Today and the next day with lessons, of the week on screen and every timetable that still reminds. */
export default function TodayScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const settings = useSelector(selectReminderSettings);
  const today = toDateText(now);
  const timetables = useSelector(selectNamedTimetables).filter(
    (each) =>
      each.events.length > 0 &&
      (each.id === settings.activeTimetableId ||
        (timetableReminds(each, settings) && firstOccurrenceFrom(each, addDays(today, -1)))),
  );
  const [nextDay] = timetables
    .flatMap((timetable) => firstOccurrenceFrom(timetable, addDays(today, 1))?.date ?? [])
    .sort();

  return (
    <Screen title={t('today.title')}>
      <AgendaDay timetables={timetables} date={today} now={now} />
      {nextDay ? <AgendaDay timetables={timetables} date={nextDay} now={now} /> : null}
    </Screen>
  );
}
