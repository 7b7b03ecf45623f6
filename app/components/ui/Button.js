import { ActivityIndicator, StyleSheet } from 'react-native';
import { GAP, RADIUS, TOUCH_SIZE, useTheme } from '../../context/theme';
import Tappable from './Tappable';
import Text from './Text';

const KINDS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'surface', ink: 'onBackground' },
  plain: { ink: 'primary' },
  danger: { ink: 'error' },
};

export default function Button({
  label,
  kind = 'primary',
  icon: Icon,
  compact,
  busy,
  disabled,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  const { fill, ink } = KINDS[kind];
  return (
    <Tappable
      disabled={disabled || busy}
      style={[styles.button, compact && styles.compact, { backgroundColor: colors[fill] }, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : null}
      {Icon && !busy ? <Icon size={compact ? 18 : 20} color={colors[ink]} /> : null}
      <Text bold center size={compact ? 'small' : 'body'} color={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: GAP,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  compact: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, paddingHorizontal: 12, gap: 6 },
  label: { flexShrink: 1 },
});
