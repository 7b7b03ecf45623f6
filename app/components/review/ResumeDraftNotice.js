import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectWaitingDraft } from '../../store/draft';
import IconButton from '../ui/IconButton';
import Notice from '../ui/Notice';
import { useDiscard } from './useDiscard';

/** On Week, the way back to an import that was left unsaved. */
export default function ResumeDraftNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discard = useDiscard();
  const draft = useSelector(selectWaitingDraft);
  if (!draft) return null;

  return (
    <View style={styles.row}>
      <Notice
        icon={FileClock}
        message={t(`review.resume.${draft.source}`)}
        action={{
          label: t('review.resume.open'),
          onPress: () => navigation.navigate('ImportPreview'),
        }}
        style={styles.notice}
      />
      <IconButton
        icon={X}
        size={20}
        color="muted"
        label={t('review.tools.discard')}
        onPress={() => discard(draft)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
    paddingBottom: 8,
  },
  notice: { flex: 1 },
});
