import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'top-up-reminders';
const EVERY_MINUTES = 6 * 60;

/** The system runs this when it pleases, or never, so no promise to the user rests on it. */
export function defineTopUpTask(topUp) {
  defineTask(TASK, () =>
    topUp().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(console.warn);
}
