import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { draftRedone, draftUndone } from '../../store/draft';
import IconButton from '../ui/IconButton';

export default function HeaderActions({ canUndo, canRedo, onMore }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View style={styles.actions}>
      {canUndo || canRedo ? (
        <>
          <IconButton
            icon={Undo}
            label={t('actions.undo')}
            disabled={!canUndo}
            onPress={() => dispatch(draftUndone())}
          />
          <IconButton
            icon={Redo}
            label={t('draft.redo')}
            disabled={!canRedo}
            onPress={() => dispatch(draftRedone())}
          />
        </>
      ) : null}
      <IconButton icon={Ellipsis} label={t('draft.tools.title')} onPress={onMore} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
