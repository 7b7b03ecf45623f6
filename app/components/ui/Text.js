import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../../context/theme';

/** `size` is caption, small, body, heading or display. `color` names a role in the palette. */
export default function Text({
  size = 'body',
  color = 'onBackground',
  bold,
  center,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  const look = [styles[size], bold && styles.bold, center && styles.center];
  return <NativeText style={[look, { color: colors[color] }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  caption: { fontSize: 12 },
  small: { fontSize: 14 },
  body: { fontSize: 16 },
  heading: { fontSize: 20, fontWeight: '700' },
  display: { fontSize: 24, fontWeight: '700' },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
});
