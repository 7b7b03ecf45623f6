import {
  DAYS,
  addDays,
  firstOccurrenceFrom,
  reminderLead,
  reminderTime,
  silentEvents,
  toDateText,
} from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectReminderSettings } from '../../store/reminders';
import { formatLead } from '../../store/reminders/wording';
import { formatDate, formatDay, formatTime } from '../../util/time/format';

const EVENING_MIN = 17 * 60;

function wouldBeMuted(timetable, edited, drafts, settings) {
  if (!settings.quietDuringEvents) return false;
  const events = [...timetable.events.filter((event) => !edited.includes(event)), ...drafts];
  return silentEvents([{ ...timetable, events }], { ...settings, skips: [] }, new Date()).some(
    ({ event, reason }) => reason === 'duringEvent' && event.eventId === drafts[0].id,
  );
}

/** What the form's reminder would do on this device, were it saved as it stands. */
export function useReminderOutcome(timetable, edited, saved, form) {
  const { t } = useTranslation();
  const settings = useSelector(selectReminderSettings);
  const draft = { ...form, id: edited[0]?.id ?? 'new' };
  const lead = reminderLead(draft, settings);
  if (lead === null) return { isOn: false, words: t('reminders.outcome.off') };
  const { events } = saved;
  if (form.startMin === null || !events.length) return { isOn: true, isMoved: true };
  if (!firstOccurrenceFrom(saved, toDateText(new Date()))) {
    return { isOn: false, words: t('reminders.outcome.over') };
  }
  if (events.length > 1 && events.some((event) => event.date || event.startMin !== form.startMin)) {
    return { isOn: true, words: t('reminders.outcome.each', { lead: formatLead(lead) }) };
  }

  const weekdays = DAYS.filter((day) => events.some((event) => event.day === day));
  const drafts = weekdays.map((day) => ({ ...draft, day }));
  const times = drafts.map((event) => reminderTime(event, lead));
  const [{ min, dayBefore }] = times;
  const key = (dayBefore && (min >= EVENING_MIN ? 'eveningBefore' : 'dayBefore')) || 'sameDay';
  const days = form.date
    ? formatDate(addDays(form.date, dayBefore ? -1 : 0))
    : times.map(({ weekday }) => formatDay(weekday)).join(t('reminders.outcome.comma'));
  return {
    isOn: true,
    isMoved: edited.some(({ day }) => !form.days.includes(day)),
    isMuted: wouldBeMuted(timetable, edited, drafts, settings),
    words: t(`reminders.outcome.${key}`, { days, time: formatTime(min) }),
  };
}
