import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useChoose } from '../../context/choices';
import { useAskBeforeUnload } from '../../util/leaving/useAskBeforeUnload';

/**
 * Asks before a screen with unsaved changes is left, in the words under the key `words`. Call what
 * it returns once they are saved.
 */
export function useLeaveGuard(hasChanges, words = 'leave') {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChoose();
  const isSaved = useRef(false);

  useAskBeforeUnload(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await choose({
        title: t(`${words}.title`),
        options: [{ value: true, label: t(`${words}.discard`), icon: Trash, danger: true }],
        cancelLabel: t(`${words}.stay`),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
