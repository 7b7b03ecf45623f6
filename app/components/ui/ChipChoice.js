import { StyleSheet, View } from 'react-native';
import Chip from './Chip';
import Field from './Field';

/** One choice out of a few `{ value, label, dot? }` options. */
export default function ChipChoice({ label, inline, hint, options, value, onChange }) {
  return (
    <Field label={label} inline={inline} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            dot={option.dot}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.chip}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { flexGrow: 1 },
});
