import { StyleSheet, View } from 'react-native';
import Chip from './Chip';
import Field from './Field';

/** Any number out of `{ value, label }` options. `onChange` gets the chosen values, in their order. */
export default function ChipSet({ label, error, options, values, chipStyle, onChange }) {
  const toggled = (tapped) =>
    options
      .map(({ value }) => value)
      .filter((value) => values.includes(value) !== (value === tapped));
  return (
    <Field label={label} error={error}>
      <View role="group" aria-label={label} style={styles.chips}>
        {options.map(({ value, ...chip }) => (
          <Chip
            key={value}
            {...chip}
            selected={values.includes(value)}
            onPress={() => onChange(toggled(value))}
            style={[styles.chip, chipStyle]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1 },
});
