import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { GAP, useTheme } from '../../context/theme';
import { selectUnsentOps, selectWaitsForServer } from '../../store/family/selectors';
import Text from '../ui/Text';

/** `floating` lays it over Week's grid, which then does not jump with every edit. */
export default function PendingSyncBadge({ floating }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPending = useSelector((state) => selectUnsentOps(state) > 0);
  const waitsForServer = useSelector(selectWaitsForServer);
  if (!isPending) return null;

  const paint = { backgroundColor: colors.warningTint, borderColor: colors.warning };
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.badge, floating && styles.floating, paint]}
    >
      <CloudUpload size={16} color={colors.warning} />
      <Text size="small" bold>
        {t(waitsForServer ? 'family.pendingOnServer' : 'family.pending')}
      </Text>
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
    borderRadius: 16,
    pointerEvents: 'none',
  },
  floating: { position: 'absolute', left: GAP, bottom: GAP },
});
