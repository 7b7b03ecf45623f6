import { Pressable, StyleSheet } from 'react-native';

/** The base of everything that can be tapped: a button that dims while pressed. */
export default function Tappable({ style, disabled, ...rest }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
