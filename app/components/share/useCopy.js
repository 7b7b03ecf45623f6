import { CodedError } from '@weekly-timetable/core';
import { setStringAsync } from 'expo-clipboard';
import { useDispatch } from 'react-redux';
import { toastShown } from '../../store/toast';
import { useShowError } from '../common/useShowError';

/** `copy(text, message)` puts the text on the clipboard, and shows the message or the failure. */
export function useCopy() {
  const dispatch = useDispatch();
  const showError = useShowError('share');
  return async (text, message) => {
    if (await setStringAsync(text)) dispatch(toastShown({ message }));
    else showError(new CodedError('notCopied'));
  };
}
