import { ScrollView, StyleSheet } from 'react-native';
import { GAP } from '../../context/theme';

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
  // It runs to the screen's edges, where a cut chip shows that there are more.
  row: { flexGrow: 0, marginHorizontal: -GAP },
  chips: { gap: 8, paddingHorizontal: GAP },
});
