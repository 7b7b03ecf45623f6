// Imported by the app's entry, because the system may start the task with no screen at all.
import { defineTopUpTask } from '../../util/notifier/topUpTask';
import { getAppStore } from '..';
import { topUpReminders } from './scheduling';

defineTopUpTask(async () => {
  const store = await getAppStore();
  await topUpReminders();
  await store.saved();
});
