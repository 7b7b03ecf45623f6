import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { GAP, TOUCH_SIZE, useTheme } from '../../context/theme';
import {
  selectHasUnsentOps,
  selectIsAppTooOld,
  selectSharedTimetables,
  selectStoppedTimetables,
  selectWaitsForServer,
} from '../../store/family/selectors';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';

/** A shorter outage is a tunnel or a flight, and needs no warning. */
const STALE_MS = 24 * 60 * 60 * 1000;

const isStale = ({ sync }) => Date.now() - Date.parse(sync.syncedAt) > STALE_MS;

/** The key of the badge's words, if there is anything to say. */
function selectBadge(state) {
  if (selectStoppedTimetables(state).length || selectIsAppTooOld(state)) return 'notSyncing';
  if (selectWaitsForServer(state)) return 'pendingOnServer';
  if (selectHasUnsentOps(state)) return 'pending';
  const isCutOff = state.account.isLive === false && selectSharedTimetables(state).some(isStale);
  return isCutOff ? 'notSyncing' : null;
}

/**
 * `floating` lays it over Week's grid, which then does not jump with every edit. There a problem
 * that lasts leads to Family, which has the cause and the way out.
 */
export default function SyncBadge({ floating }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const badge = useSelector(selectBadge);
  if (!badge) return null;

  const paint = { backgroundColor: colors.warningTint, borderColor: colors.warning };
  const style = [styles.badge, floating && styles.floating, paint];
  const Icon = badge === 'pending' ? CloudUpload : CloudOff;
  const content = (
    <>
      <Icon size={16} color={colors.warning} />
      <Text size="small" bold style={styles.words}>
        {t(`family.${badge}`)}
      </Text>
    </>
  );
  if (floating && badge !== 'pending') {
    const openFamily = () => navigation.navigate('Home', { screen: 'Family' });
    return (
      <Tappable style={[style, styles.button]} onPress={openFamily}>
        {content}
      </Tappable>
    );
  }
  return (
    <View role="status" aria-live="polite" style={[style, styles.status]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: TOUCH_SIZE / 2,
  },
  words: { flexShrink: 1 },
  status: { pointerEvents: 'none' },
  button: { minHeight: TOUCH_SIZE },
  floating: { position: 'absolute', left: GAP, bottom: GAP, maxWidth: '70%' },
});
