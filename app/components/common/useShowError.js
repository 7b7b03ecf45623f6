import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { toastShown } from '../../store/toast';
import { describeError } from '../../util/i18n/describeError';

/** `showError(error)` puts a coded error in a toast, in the words of `feature` if it has some. */
export function useShowError(feature) {
  const dispatch = useDispatch();
  return useCallback(
    (error) => dispatch(toastShown({ message: describeError(error, feature), isError: true })),
    [dispatch, feature],
  );
}
