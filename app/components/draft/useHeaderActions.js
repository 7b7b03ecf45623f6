import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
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

  // Setting options redraws the navigator, which is too much to do for each change of the tools.
  const latest = useRef(tools);
  useLayoutEffect(() => {
    latest.current = tools;
  });

  useLayoutEffect(() => {
    async function showTools() {
      const options = latest.current.map(({ onPress, ...tool }) => ({ ...tool, value: onPress }));
      (await choose({ title: t('draft.tools.title'), options }))?.();
    }
    navigation.setOptions({
      // Three buttons would run into a centred title on a phone.
      headerTitleAlign: canUndo || canRedo ? 'left' : 'center',
      // From iOS 26 a swipe anywhere goes back, which a drag on the photo would set off.
      fullScreenGestureEnabled: false,
      headerRight: () => <HeaderActions canUndo={canUndo} canRedo={canRedo} onMore={showTools} />,
    });
  }, [navigation, choose, t, canUndo, canRedo]);
}
