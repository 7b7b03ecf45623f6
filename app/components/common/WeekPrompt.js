import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import IconButton from '../ui/IconButton';
import Notice from '../ui/Notice';

/** A notice above the week that can be turned down. `decline` is `{ label, onPress }`. */
export default function WeekPrompt({ decline, ...notice }) {
  return (
    <View style={styles.row}>
      <Notice {...notice} style={styles.notice} />
      <IconButton icon={X} size={20} color="muted" {...decline} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8, paddingBottom: 8 },
  notice: { flex: 1 },
});
