import { StyleSheet, View } from 'react-native';
import { THEMES, ThemeContext } from '../../context/theme';
import { TRUE_COLORS } from '../../util/brightness/trueColors';

/** Dark on white in every display mode, since many scanners cannot read a code in reverse. */
export default function Paper({ style, ...rest }) {
  return (
    <ThemeContext value={THEMES.light}>
      <View {...TRUE_COLORS.props} style={[styles.paper, TRUE_COLORS.style, style]} {...rest} />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: 'white' },
});
