// Imported by the app's entry, because Android asks for a widget with no screen open.
import { answerRefreshes } from '../../util/widgets/homeScreen';
import { getAppStore } from '..';
import { snapshotOfState } from './snapshot';

answerRefreshes(async () => {
  const store = await getAppStore();
  await store.saved();
  return snapshotOfState(store.getState());
});
