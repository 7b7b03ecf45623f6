import {
  coveredUntil,
  createReconciler,
  dateOfWallMinute,
  toDateText,
  toNotifierRequest,
  wallMinuteOf,
} from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { notifier } from '../../util/notifier';
import { onForeground } from '../../util/onForeground';
import { currentZone } from '../../util/time/currentZone';
import { loadSystemOffsets } from '../../util/time/zoneChange';
import { watch } from '../watch';
import { answerReminder } from './actions';
import {
  selectIsStorageUnreadable,
  selectNeedsNames,
  selectPlan,
  selectReminderSettings,
} from './selectors';
import { pastForgotten, remindersChanged } from './slice';
import { notificationWords } from './wording';

// Neither system tells an open app of a new zone, day or permission, so it looks. A failed run is
// tried again at the same pace.
const CHECK_MS = 60_000;

const selectPlanInputs = (state) => [
  state.timetables,
  selectReminderSettings(state),
  state.settings.language,
  state.reminders.permission,
];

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
    const zone = currentZone();
    const offsetAt = await loadSystemOffsets();
    const now = new Date();
    const today = dateOfWallMinute(wallMinuteOf(now, offsetAt));
    dispatch(remindersChanged({ permission }));
    dispatch(pastForgotten({ now: now.getTime(), today }));

    const plan = permission === 'granted' ? selectPlan(getState(), now, offsetAt) : [];
    const withNames = selectNeedsNames(getState());
    planned = { plan, zone, today: toDateText(now), language };
    return plan.map((reminder) =>
      toNotifierRequest(reminder, notificationWords(reminder, withNames), zone),
    );
  }

  const reconcile = createReconciler(notifier, readWanted);

  async function run() {
    if (selectIsStorageUnreadable(getState())) return;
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
