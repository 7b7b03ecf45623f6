import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { saveDraft, selectPreview } from '../../store/draft';
import { showWeek } from '../common/showWeek';
import { useShowError } from '../common/useShowError';

/** Saves the draft as it stands and shows the week, or else the Paywall or the error. */
export function useSave() {
  const navigation = useNavigation();
  const store = useStore();
  const showError = useShowError();

  return () => {
    if (selectPreview(store.getState()).needsPurchase) return navigation.navigate('Paywall');
    try {
      store.dispatch(saveDraft());
      showWeek(navigation);
    } catch (error) {
      showError(error);
    }
  };
}
