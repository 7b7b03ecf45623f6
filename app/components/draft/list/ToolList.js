import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/theme';
import ReadsLeft from '../../photo/ReadsLeft';
import ListRow from '../../ui/ListRow';

export default function ToolList({ tools, showsReads }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tools, { borderColor: colors.border }]}>
      {tools.map((tool) => (
        <ListRow key={tool.label} {...tool} />
      ))}
      {showsReads ? <ReadsLeft /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { marginTop: 12, paddingHorizontal: 10, borderTopWidth: StyleSheet.hairlineWidth },
});
