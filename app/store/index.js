import { configureStore } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { i18n } from '../util/i18n';
import { afterLaunch } from '../util/launch';
import { deviceStorage } from '../util/storage';
import { FEATURES } from './features';
import { rootReducer } from './rootReducer';
import { countStat, statsListener } from './stats';
import { createPersistence } from './storage/persistence';
import { commitEdit, freshTimetable } from './timetables';

/** A store with the stored data loaded and every listener running. */
export async function openStore(
  storage = deviceStorage,
  { listeners = [], defer = (work) => work() } = {},
) {
  const services = {};
  const store = configureStore({
    reducer: rootReducer,
    // The two checks walk every event on every action, which makes development builds crawl.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners),
  });
  const persistence = createPersistence(store, storage, FEATURES);
  services.persistence = persistence;

  const { isFirstLaunch } = await persistence.load();
  const stops = [persistence.start(), ...FEATURES.map(({ start }) => start?.(store, defer))];
  if (isFirstLaunch) {
    store.dispatch(commitEdit({ create: [freshTimetable({ name: i18n.t('timetables.first') })] }));
  }
  return { ...store, saved: persistence.flush, close: () => stops.forEach((stop) => stop?.()) };
}

async function openAppStore() {
  const store = await openStore(deviceStorage, { listeners: [statsListener], defer: afterLaunch });
  if (AppState.currentState !== 'background')
    afterLaunch(() => store.dispatch(countStat('app_opened')));
  return store;
}

let opening;

/** The one store of this process, which the screens and background tasks share. */
export const getAppStore = () => (opening ??= openAppStore());
