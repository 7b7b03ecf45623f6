import { StyleSheet, View } from 'react-native';
import { GAP, TOUCH_SIZE, useTheme } from '../../context/theme';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';

export default function Tabs({ names, labelOf, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={styles.tabs}>
      {names.map((name) => (
        <Tappable
          key={name}
          role="tab"
          aria-selected={name === value}
          onPress={() => onChange(name)}
          style={[styles.tab, name === value && { borderColor: colors.primary }]}
        >
          <Text size="small" bold center color={name === value ? 'primary' : 'muted'}>
            {labelOf(name)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: GAP },
  tab: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
