import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_SIZE, useTheme } from '../../context/theme';
import Tappable from './Tappable';
import Text from './Text';

/** A button, or with `selected` a checkbox or radio. `dot` puts a subject's colour before it. */
export default function Chip({ label, selected, dot, style, ...rest }) {
  const { colors } = useTheme();
  const state = selected === undefined ? {} : { role: 'checkbox', 'aria-checked': selected };
  return (
    <Tappable
      style={[styles.chip, { backgroundColor: selected ? colors.primary : colors.surface }, style]}
      {...state}
      {...rest}
    >
      {dot ? <View style={[styles.dot, { backgroundColor: dot }]} /> : null}
      <Text
        center
        size="small"
        bold={selected}
        color={selected ? 'onPrimary' : 'onBackground'}
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
  },
  dot: { width: 14, height: 14, borderRadius: 7 },
  label: { flexShrink: 1 },
});
