import { ScrollView, StyleSheet } from 'react-native';

/** Chips in one row that scrolls sideways, and so keeps its height. */
export default function ChipStrip({ role = 'radiogroup', label, children }) {
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  chips: { gap: 8 },
});
