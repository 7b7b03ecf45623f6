import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { saveNow, selectStorageStatus } from '../../store/storage/status';
import { onForeground } from '../../util/onForeground';
import { isClockInOldZone, restartClock } from '../../util/time/zoneChange';

const restartInNewZone = (isOnWeek) => async (dispatch, getState) => {
  if (!isClockInOldZone()) return;
  await dispatch(saveNow());
  if (isOnWeek() && !selectStorageStatus(getState()).writeFailed) await restartClock();
};

/** After travel the app must restart, which it does only on Week and with everything saved. */
export function useFollowTimeZone() {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      let isOnWeek = true;
      const check = () => dispatch(restartInNewZone(() => isOnWeek));
      check();
      const stop = onForeground(check);
      return () => {
        isOnWeek = false;
        stop();
      };
    }, [dispatch]),
  );
}
