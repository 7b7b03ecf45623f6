// Imported by the app's entry, because Android asks for a widget with no screen open.
import { answerRefreshes } from '../../util/widgets/homeScreen';
import { getAppStore } from '..';
import { publishWidgets } from '.';
import { snapshotOfState } from './snapshot';

answerRefreshes(async () => {
  const store = await getAppStore();
  const snapshot = snapshotOfState(store.getState());
  await store.dispatch(publishWidgets(snapshot));
  await store.saved();
  return snapshot;
});
