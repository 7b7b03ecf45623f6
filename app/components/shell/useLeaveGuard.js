import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useChoose } from '../../context/choices';

/** Asks before a screen with unsaved changes is left. Call what it returns once they are saved. */
export function useLeaveGuard(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChoose();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await choose({
        title: t('leave.title'),
        options: [{ value: true, label: t('leave.discard'), icon: Trash, danger: true }],
        cancelLabel: t('leave.stay'),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
