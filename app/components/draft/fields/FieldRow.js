import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

/** Fields side by side, which go under each other when the text is large. */
export default function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (field) =>
          field && <View style={[styles.cell, { flexBasis: 96 * fontScale }]}>{field}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1 },
});
