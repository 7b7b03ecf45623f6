import { StyleSheet, View } from 'react-native';
import Button from '../ui/Button';

/** Lesser actions side by side, stacked when their labels need the room. Each is Button's props. */
export default function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} kind="secondary" compact style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
