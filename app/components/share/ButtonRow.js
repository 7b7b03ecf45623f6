import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Button from '../ui/Button';

const LEAST_WIDTH = 132;

/** Lesser actions side by side, stacked when large text needs the room. Each is Button's props. */
export default function ButtonRow({ buttons }) {
  const flexBasis = LEAST_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          kind="secondary"
          compact
          style={[styles.button, { flexBasis }]}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 2 },
});
