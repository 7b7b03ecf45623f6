import {
  firstOccurrenceFrom,
  haveSameTimes,
  reminderLead,
  reminderTime,
  silentEvents,
  toDateText,
} from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectReminderSettings } from '../../store/reminders';
import { formatLead } from '../../store/reminders/wording';
import { formatDay, formatTime } from '../../util/time/format';

const EVENING_MIN = 17 * 60;

function wouldBeMuted(timetable, edited, drafts, settings) {
  if (!settings.quietDuringEvents) return false;
  const events = [...timetable.events.filter((event) => !edited.includes(event)), ...drafts];
  return silentEvents([{ ...timetable, events }], { ...settings, skips: [] }, new Date()).some(
    ({ event, reason }) => reason === 'duringEvent' && event.eventId === drafts[0].id,
  );
}

/** What the form's reminder would do on this device, were it saved as it stands. */
export function useReminderOutcome(timetable, edited, form) {
  const { t } = useTranslation();
  const settings = useSelector(selectReminderSettings);
  const draft = { ...form, id: edited[0]?.id ?? 'new' };
  const lead = reminderLead(draft, settings);
  if (lead === null) return { isOn: false, words: t('reminders.outcome.off') };
  if (form.startMin === null || !form.days.length) return { isOn: true, isMoved: true };

  if (edited.some((event) => !haveSameTimes(event, edited[0])) && haveSameTimes(form, edited[0])) {
    return { isOn: true, words: t('reminders.outcome.each', { lead: formatLead(lead) }) };
  }

  const drafts = form.days.map((day) => ({ ...draft, day }));
  if (!firstOccurrenceFrom({ ...timetable, events: drafts }, toDateText(new Date()))) {
    return { isOn: false, words: t('reminders.outcome.over') };
  }
  const times = drafts.map((event) => reminderTime(event, lead));
  const [{ min, dayBefore }] = times;
  const key = (dayBefore && (min >= EVENING_MIN ? 'eveningBefore' : 'dayBefore')) || 'sameDay';
  const days = times.map(({ weekday }) => formatDay(weekday)).join(t('reminders.outcome.comma'));
  return {
    isOn: true,
    isMoved: edited.some(({ day }) => !form.days.includes(day)),
    isMuted: wouldBeMuted(timetable, edited, drafts, settings),
    words: t(`reminders.outcome.${key}`, { days, time: formatTime(min) }),
  };
}
