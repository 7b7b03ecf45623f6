import { minuteOfDate, timetableReminds } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { notifier } from '../../util/notifier';
import { formatTime } from '../../util/time/format';
import { toastShown } from '../toast';
import { selectEventAddress, selectPlan, selectReminderSettings } from './selectors';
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

/** A switch put back where it began is forgotten, so that it follows the active timetable again. */
export const switchTimetable = (timetable, isOn) => (dispatch, getState) => {
  const { activeTimetableId } = selectReminderSettings(getState());
  const byDefault = timetableReminds(timetable, { activeTimetableId });
  dispatch(timetableSwitched({ id: timetable.id, isOn: isOn === byDefault ? null : isOn }));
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
export const answerReminder = (response) => (dispatch, getState) => {
  const { eventIds } = response;
  dispatch(remindersChanged({ ringing: null }));
  if (!eventIds.length) return;
  const tapped = selectEventAddress(getState(), eventIds);
  if (!tapped) dispatch(toastShown({ message: i18n.t('reminders.eventGone') }));
  else dispatch(response.snooze ? snooze(eventIds) : remindersChanged({ tapped }));
};
