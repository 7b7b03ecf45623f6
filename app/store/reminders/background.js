// Imported by the app's entry, because the system may start the task with no screen at all.
import { defineTopUpTask } from '../../util/notifier/topUpTask';
import { getAppStore } from '..';
import { syncNow } from '../family';
import { publishWidgets } from '../widgets';
import { snapshotOfState } from '../widgets/snapshot';
import { topUpReminders } from './scheduling';

defineTopUpTask(async () => {
  const store = await getAppStore();
  await store.dispatch(syncNow());
  await topUpReminders();
  await store.dispatch(publishWidgets(snapshotOfState(store.getState())));
  await store.saved();
});
