import { StyleSheet } from 'react-native';
import { TOUCH_SIZE, useTheme } from '../../context/theme';
import Tappable from './Tappable';

export default function IconButton({
  icon: Icon,
  label,
  color = 'onBackground',
  size = 24,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon size={size} color={colors[color]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
