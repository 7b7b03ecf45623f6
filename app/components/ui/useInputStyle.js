import { StyleSheet } from 'react-native';
import { FIELD_HEIGHT, GAP, RADIUS, useTheme } from '../../context/theme';

/** The box that every kind of input is drawn in. */
export function useInputStyle(error) {
  const { colors } = useTheme();
  return [
    styles.input,
    {
      color: error ? colors.error : colors.onBackground,
      backgroundColor: error ? colors.errorTint : colors.surface,
      borderColor: error ? colors.error : colors.surface,
    },
  ];
}

const styles = StyleSheet.create({
  input: {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: GAP - 2,
    paddingVertical: 12,
    borderRadius: RADIUS,
    borderWidth: 2,
    fontSize: 16,
  },
});
