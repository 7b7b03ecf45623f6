import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import ListRow from './ListRow';

/** The whole row is the switch, so the knob is only drawn and is not a second control inside it. */
export default function SwitchRow({ value, onChange, ...rest }) {
  const { colors } = useTheme();
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rest}>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? colors.primary : colors.outline },
        ]}
      >
        <View style={[styles.knob, { backgroundColor: colors.background }]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14 },
  on: { alignItems: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: 11 },
});
