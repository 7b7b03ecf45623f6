import { Pressable, StyleSheet } from 'react-native';
import { shielded } from './TapShield';

/**
 * The base of everything that can be tapped: a button that dims while pressed. A quick second tap
 * is ignored, except on a checkbox, a switch or a control that `repeats`, such as a stepper.
 */
export default function Tappable({
  role = 'button',
  repeats = role === 'checkbox' || role === 'switch',
  style,
  disabled,
  onPress,
  ...rest
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={shielded(onPress, repeats)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
