import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import ListRow from '../ui/ListRow';

export default function ToolList({ tools }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tools, { borderColor: colors.border }]}>
      {tools.map((tool) => (
        <ListRow key={tool.label} {...tool} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { marginTop: 12, paddingHorizontal: 10, borderTopWidth: StyleSheet.hairlineWidth },
});
