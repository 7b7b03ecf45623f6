import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import Text from './Text';

export default function Section({ title, children }) {
  const { colors } = useTheme();
  return (
    <View>
      <Text
        role="heading"
        size="small"
        bold
        color="primary"
        style={[styles.title, { borderColor: colors.border }]}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: 8, marginBottom: 4, borderBottomWidth: StyleSheet.hairlineWidth },
});
