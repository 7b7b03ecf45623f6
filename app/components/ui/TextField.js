import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../context/theme';
import Field from './Field';
import { useInputStyle } from './useInputStyle';

export default function TextField({ label, error, hint, style, inputStyle, ...rest }) {
  const { colors, isDark } = useTheme();
  const box = useInputStyle(error);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        style={[box, rest.multiline && styles.multiline, inputStyle]}
        {...rest}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 80, textAlignVertical: 'top' },
});
