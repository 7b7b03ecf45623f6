import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useChoose } from '../../context/choices';
import { draftRedone, draftUndone, selectDraftHistory } from '../../store/draft';
import IconButton from '../ui/IconButton';

/** Puts any `tools` in the header, and undo and redo too from the first correction on. */
export function useHeaderActions(tools) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const choose = useChoose();
  const canUndo = useSelector((state) => selectDraftHistory(state)?.past.length > 0);
  const canRedo = useSelector((state) => selectDraftHistory(state)?.future.length > 0);

  useLayoutEffect(() => {
    async function showTools() {
      const options = Object.values(tools).map(({ onPress, ...tool }) => ({
        ...tool,
        value: onPress,
      }));
      (await choose({ title: t('draft.tools.title'), options }))?.();
    }
    navigation.setOptions({
      // Three buttons would run into a centred title on a phone.
      headerTitleAlign: canUndo || canRedo ? 'left' : 'center',
      // From iOS 26 a swipe anywhere goes back, which a drag on the photo would set off. So would
      // a drag from the edge on Fix the grid, which has no tools.
      fullScreenGestureEnabled: false,
      gestureEnabled: Boolean(tools),
      headerRight: () => (
        <View style={styles.actions}>
          {canUndo || canRedo ? (
            <>
              <IconButton
                icon={Undo}
                label={t('actions.undo')}
                disabled={!canUndo}
                onPress={() => dispatch(draftUndone())}
                repeats
              />
              <IconButton
                icon={Redo}
                label={t('draft.redo')}
                disabled={!canRedo}
                onPress={() => dispatch(draftRedone())}
                repeats
              />
            </>
          ) : null}
          {tools ? (
            <IconButton icon={Ellipsis} label={t('draft.tools.title')} onPress={showTools} />
          ) : null}
        </View>
      ),
    });
  }, [navigation, dispatch, choose, t, tools, canUndo, canRedo]);
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
