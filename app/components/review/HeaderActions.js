import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { draftRedone, draftUndone, selectDraftHistory } from '../../store/draft';
import IconButton from '../ui/IconButton';

/** Undo and redo appear with the first edit. */
export default function HeaderActions({ onMore }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { past = [], future = [] } = useSelector(selectDraftHistory) ?? {};
  return (
    <View style={styles.actions}>
      {past.length || future.length ? (
        <>
          <IconButton
            icon={Undo}
            label={t('actions.undo')}
            disabled={!past.length}
            onPress={() => dispatch(draftUndone())}
          />
          <IconButton
            icon={Redo}
            label={t('review.redo')}
            disabled={!future.length}
            onPress={() => dispatch(draftRedone())}
          />
        </>
      ) : null}
      <IconButton icon={Ellipsis} label={t('review.tools.title')} onPress={onMore} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
