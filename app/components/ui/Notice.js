import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { RADIUS, TOUCH_SIZE, useTheme } from '../../context/theme';
import Button from './Button';
import Text from './Text';

const LEAST_MESSAGE_WIDTH = 150;

const TONES = {
  info: { icon: Info, ink: 'muted', fill: 'surface' },
  success: { icon: CircleCheck, ink: 'success', fill: 'successTint' },
  warning: { icon: TriangleAlert, ink: 'warning', fill: 'warningTint' },
  error: { icon: CircleAlert, ink: 'error', fill: 'errorTint' },
};

/** A message in the flow of a screen. `action` is `{ label, onPress }`. */
export default function Notice({ tone = 'info', icon, message, action, style }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { ink, fill } = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[fill] }, style]}
    >
      <Icon size={20} color={colors[ink]} />
      <View style={styles.words}>
        <Text size="small" style={[styles.message, { flexBasis: LEAST_MESSAGE_WIDTH * fontScale }]}>
          {message}
        </Text>
        {action ? <Button kind="plain" compact style={styles.action} {...action} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
  },
  // The action goes under a message that it would squeeze.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: { maxWidth: '100%', marginRight: -8 },
});
