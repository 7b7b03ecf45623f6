import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useTheme } from '../../context/theme';
import Text from './Text';

const LEAST_INPUT_WIDTH = 200;

/** A label above any input, or with `inline` before it, and its error or hint below. */
export default function Field({ label, inline, error, hint, style, children }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const name = label ? (
    <Text size="small" color="muted" style={inline && styles.name}>
      {label}
    </Text>
  ) : null;
  return (
    <View style={[styles.field, style]}>
      {inline ? (
        <View style={styles.line}>
          {name}
          <View style={[styles.input, { flexBasis: LEAST_INPUT_WIDTH * fontScale }]}>
            {children}
          </View>
        </View>
      ) : (
        <>
          {name}
          {children}
        </>
      )}
      {error ? (
        <View role="alert" accessible aria-live="polite" style={styles.error}>
          <CircleAlert size={16} color={colors.error} />
          <Text size="small" color="error" style={styles.words}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text size="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  name: { minWidth: 70 },
  input: { flexGrow: 1, flexShrink: 1 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
});
