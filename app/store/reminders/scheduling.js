import {
  coveredUntil,
  createReconciler,
  toDateText,
  toNotifierRequest,
} from '@weekly-timetable/core';
import { getCalendars } from 'expo-localization';
import { i18n } from '../../util/i18n';
import { notifier } from '../../util/notifier';
import { onForeground } from '../../util/onForeground';
import { watch } from '../watch';
import { answerReminder } from './actions';
import { selectNeedsNames, selectPlan, selectReminderSettings } from './selectors';
import { pastForgotten, remindersChanged } from './slice';
import { notificationWords } from './wording';

// Neither system tells an open app of a new zone, day or permission, so it looks. A failed run is
// tried again at the same pace.
const CHECK_MS = 60_000;

const currentZone = () => getCalendars()[0].timeZone;

const selectPlanInputs = (state) => [
  state.timetables,
  selectReminderSettings(state),
  state.settings.language,
  state.reminders.permission,
];

// Storage that cannot be read is not an empty timetable, and must not cancel its reminders.
const isStorageUnreadable = ({ timetables, storageStatus }) =>
  !timetables.length && Object.keys(storageStatus.unreadable).length > 0;

function createScheduler({ dispatch, getState }) {
  let planned = { plan: [], zone: null, today: null, language: null };

  async function readWanted() {
    const { language } = i18n;
    if (language !== planned.language) {
      await notifier.prepare({
        channelName: i18n.t('reminders.title'),
        snoozeLabel: i18n.t('reminders.snooze'),
      });
    }
    const permission = await notifier.getPermission();
    const now = new Date();
    dispatch(remindersChanged({ permission }));
    dispatch(pastForgotten({ now: now.getTime(), today: toDateText(now) }));

    const plan = permission === 'granted' ? selectPlan(getState(), now) : [];
    const withNames = selectNeedsNames(getState());
    planned = { plan, zone: currentZone(), today: toDateText(now), language };
    return plan.map((reminder) =>
      toNotifierRequest(reminder, notificationWords(reminder, withNames), planned.zone),
    );
  }

  const reconcile = createReconciler(notifier, readWanted);

  async function run() {
    if (isStorageUnreadable(getState())) return;
    const outcome = await reconcile().then(
      () => ({ failed: false, coveredUntil: coveredUntil(planned.plan) }),
      () => ({ failed: true }),
    );
    dispatch(remindersChanged(outcome));
  }

  async function runIfStale() {
    const { failed, permission } = getState().reminders;
    const isOutdated = currentZone() !== planned.zone || toDateText(new Date()) !== planned.today;
    if (failed || isOutdated || permission !== (await notifier.getPermission())) await run();
  }

  return { run, runIfStale };
}

let scheduler;

/** For the background task, which has no change or foreground to set a run off. */
export const topUpReminders = () => scheduler.run();

/** Keeps the system's pending notifications equal to the plan for the store's state. */
export function startScheduling(store) {
  scheduler = createScheduler(store);
  const { run, runIfStale } = scheduler;
  const timer = setInterval(runIfStale, CHECK_MS);
  const stops = [
    () => clearInterval(timer),
    watch(store, selectPlanInputs, run),
    onForeground(run),
    notifier.listen({
      onResponse: (response) => store.dispatch(answerReminder(response)),
      onRing(request) {
        if (notifier.needsOpenPage)
          store.dispatch(remindersChanged({ ringing: { request, rangAt: Date.now() } }));
        run();
      },
    }),
  ];
  run();
  return () => stops.forEach((stop) => stop());
}
