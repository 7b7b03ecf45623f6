import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import Text from '../ui/Text';

const ICONS = { error: CircleAlert, warning: TriangleAlert };

export default function RowNotes({ notes }) {
  const { colors } = useTheme();
  return notes.map(({ tone, text }) => {
    const Icon = ICONS[tone];
    return (
      <View key={text} style={styles.note}>
        {Icon ? <Icon size={15} color={colors[tone]} style={styles.icon} /> : null}
        <Text size="small" color={tone} style={styles.words}>
          {text}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 5 },
  icon: { marginTop: 2, flexShrink: 0 },
  words: { flex: 1 },
});
