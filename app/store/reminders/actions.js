import { minuteOfDate, rungOccurrences, timetableReminds } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { notifier } from '../../util/notifier';
import { formatTime } from '../../util/time/format';
import { toastShown } from '../toast';
import { selectOccurrences, selectPlan, selectReminderSettings } from './selectors';
import { remindersChanged, reminderSnoozed, timetableSwitched } from './slice';

const SNOOZE_MIN = 5;
const TEST_SECONDS = 5;

// iOS drops the fraction of a second, and would ring while the plan still holds it to come.
const secondsFromNow = (seconds) => (Math.ceil(Date.now() / 1000) + seconds) * 1000;

export const askPermission = () => async (dispatch) => {
  const prompt = (await notifier.askIsRefused()) ? 'refused' : 'answered';
  dispatch(remindersChanged({ prompt, permission: await notifier.getPermission() }));
};

export const sendTestReminder = () => remindersChanged({ testAt: secondsFromNow(TEST_SECONDS) });

/** A local timetable that is switched off while another is active still reminds when it is active. */
export const switchTimetable = (timetable, isOn) => (dispatch, getState) => {
  const { activeTimetableId } = selectReminderSettings(getState());
  const isDefault = !isOn && !timetableReminds(timetable, { activeTimetableId });
  dispatch(timetableSwitched({ id: timetable.id, isOn: isDefault ? null : isOn }));
};

/** For the list of switches: the active timetable's was seen on beside this one, so it stays on. */
export const switchListedTimetable = (timetable, isOn) => (dispatch, getState) => {
  const { activeTimetableId: id, timetableSwitches } = selectReminderSettings(getState());
  const isUndecided = !(id in timetableSwitches || id in getState().reminders.keepRinging);
  if (isUndecided) dispatch(timetableSwitched({ id, isOn: true }));
  dispatch(switchTimetable(timetable, isOn));
};

const snooze = (eventIds) => (dispatch, getState) => {
  const at = secondsFromNow(SNOOZE_MIN * 60);
  dispatch(reminderSnoozed({ at, eventIds }));
  const willRing = selectPlan(getState(), new Date()).some(({ id }) => id === `snooze-${at}`);
  const time = formatTime(minuteOfDate(new Date(at)));
  const message = i18n.t(willRing ? 'reminders.snoozed' : 'reminders.notSnoozed', { time });
  dispatch(toastShown({ message }));
};

/** The user tapped a notification, or its Snooze button. */
export const answerReminder =
  ({ request, rangAt, snooze: isSnooze }) =>
  (dispatch, getState) => {
    const tapped = rungOccurrences(request, new Date(rangAt));
    dispatch(remindersChanged({ ringing: null }));
    if (!tapped.length) return;
    const isGone = !selectOccurrences(getState(), tapped).length;
    if (isGone) dispatch(toastShown({ message: i18n.t('reminders.eventGone') }));
    else dispatch(isSnooze ? snooze(request.details.eventIds) : remindersChanged({ tapped }));
  };
