import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, getRegisteredTasksAsync } from 'expo-task-manager';

const TASK = 'top-up-reminders';
// The shortest that the systems accept, since a family's edits reach a closed app in no other way.
const EVERY_MINUTES = 15;

/** A task that is registered already keeps its interval, even across an update of the app. */
async function register() {
  const known = (await getRegisteredTasksAsync()).find(({ taskName }) => taskName === TASK);
  if (known && known.options?.minimumInterval !== EVERY_MINUTES) await unregisterTaskAsync(TASK);
  await registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}

/** The system runs this when it pleases, or never, so no promise to the user rests on it. */
export function defineTopUpTask(topUp) {
  defineTask(TASK, () =>
    topUp().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  register().catch(console.warn);
}
