import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

const LEAST_WIDTH = 136;

/** Two fields side by side, which stack once larger text leaves no room for both. */
export default function FieldPair({ children }) {
  const flexBasis = LEAST_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={[styles.half, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  half: { flexGrow: 1, flexShrink: 1 },
});
