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
      <View style={styles.texts}>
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
        {value ? <Text color="muted">{value}</Text> : null}
      </View>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: FIELD_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 14 },
  // The value goes under the label when the two do not fit on a line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 14,
    paddingVertical: 8,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
