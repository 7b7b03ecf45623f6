import { StyleSheet, View } from 'react-native';
import Chip from './Chip';
import Field from './Field';

/** One choice out of a few `{ value, label }` options. */
export default function ChipChoice({ label, hint, options, value, onChange }) {
  return (
    <Field label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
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
