import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

const LEAST_WIDTH = { usual: 136, narrow: 96 };

/** Two fields side by side, which stack once larger text leaves no room. Three `narrow` ones fit. */
export default function FieldPair({ narrow, children }) {
  const flexBasis = LEAST_WIDTH[narrow ? 'narrow' : 'usual'] * useWindowDimensions().fontScale;
  return (
    <View style={[styles.pair, narrow && styles.close]}>
      {Children.map(children, (field) => (
        <View style={[styles.half, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  close: { gap: 8 },
  half: { flexGrow: 1, flexShrink: 1 },
});
