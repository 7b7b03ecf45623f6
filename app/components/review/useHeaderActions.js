import { useNavigation } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useChoose } from '../../context/choices';
import { selectDraftHistory } from '../../store/draft';
import HeaderActions from './HeaderActions';

/** Puts the tools in the header, and undo and redo too from the first edit on. */
export function useHeaderActions(tools) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChoose();
  const canUndo = useSelector((state) => selectDraftHistory(state)?.past.length > 0);
  const canRedo = useSelector((state) => selectDraftHistory(state)?.future.length > 0);

  const showTools = useEffectEvent(async () => {
    const options = tools.map(({ onPress, ...tool }) => ({ ...tool, value: onPress }));
    (await choose({ title: t('review.tools.title'), options }))?.();
  });
  useLayoutEffect(() => {
    navigation.setOptions({
      // Three buttons would run into a centred title on a phone.
      headerTitleAlign: canUndo || canRedo ? 'left' : 'center',
      headerRight: () => (
        <HeaderActions canUndo={canUndo} canRedo={canRedo} onMore={() => showTools()} />
      ),
    });
  }, [navigation, canUndo, canRedo]);
}
