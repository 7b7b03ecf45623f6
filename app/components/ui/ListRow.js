import { StyleSheet, View } from 'react-native';
import { FIELD_HEIGHT, useTheme } from '../../context/theme';
import Tappable from './Tappable';
import Text from './Text';

/** A row with an optional icon, second line and value. `children` go at its end. */
export default function ListRow({
  label,
  detail,
  value,
  icon: Icon,
  color = 'onBackground',
  bold,
  style,
  children,
  ...rest
}) {
  const { colors } = useTheme();
  const Box = rest.onPress ? Tappable : View;
  return (
    <Box style={[styles.row, style]} {...rest}>
      {Icon ? <Icon size={22} color={colors[color]} /> : null}
      <View style={styles.words}>
        <Text color={color} bold={bold}>
          {label}
        </Text>
        {detail ? (
          <Text size="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: FIELD_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1, gap: 2, paddingVertical: 8 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
