import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import Text from './Text';

/** A label above any input, and its error or hint below. */
export default function Field({ label, error, hint, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text size="small" color="muted">
          {label}
        </Text>
      ) : null}
      {children}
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
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
});
