import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { commitEdit } from '../../store/timetables';
import { toastShown } from '../../store/toast';
import { useShowError } from './useShowError';

/**
 * `commit(edit, message?)` returns whether the edit was made. A message is shown with Undo. At the
 * free limit the Paywall opens, and any other refusal is shown in words.
 */
export function useCommitEdit() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showError = useShowError();
  return useCallback(
    (edit, message) => {
      try {
        const undo = dispatch(commitEdit(edit));
        if (message) dispatch(toastShown({ message, undo }));
        return true;
      } catch (error) {
        if (error.code === 'timetableLimit') navigation.navigate('Paywall');
        else showError(error);
        return false;
      }
    },
    [dispatch, navigation, showError],
  );
}
