import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectActiveTimetable } from '../../store/timetables';
import { watch } from '../../store/watch';
import { FIRST_CHOICES, prepareCopy } from './prepareCopy';

const QUIET_MS = 400;
// Compressing more than this could be felt, on a screen where nobody has asked for it.
const MOST_EVENTS = 200;

/** Makes the active timetable's code shortly after each change, so that Share opens with it. */
export function usePreparedCode() {
  const store = useStore();
  useEffect(() => {
    let timer;
    function prepareSoon(timetable) {
      clearTimeout(timer);
      const count = timetable?.events.length;
      if (!count || count > MOST_EVENTS) return;
      timer = setTimeout(() => prepareCopy(timetable, FIRST_CHOICES), QUIET_MS);
    }
    prepareSoon(selectActiveTimetable(store.getState()));
    const stop = watch(store, selectActiveTimetable, prepareSoon);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [store]);
}
