import { StyleSheet, View } from 'react-native';
import { GAP, useTheme } from '../../context/theme';
import Text from './Text';

/** What is missing or wrong, above the buttons that say what to do next. */
export default function EmptyState({ icon: Icon, title, message, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.badge, { backgroundColor: colors.primaryTint }]}>
        <Icon size={34} color={colors.primary} />
      </View>
      <Text role="heading" size="heading" center>
        {title}
      </Text>
      {message ? (
        <Text color="muted" center>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: GAP },
  badge: { padding: 20, borderRadius: 40, marginBottom: 6 },
  actions: { width: '100%', maxWidth: 320, gap: 8, marginTop: 12 },
});
