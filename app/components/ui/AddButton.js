import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { GAP, useTheme } from '../../context/theme';
import IconButton from './IconButton';

const SIZE = 56;

/** How much room scrolling content leaves at its end, so that the button covers none of it. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * GAP;

function AddButton(props) {
  const { colors } = useTheme();
  const style = [styles.button, { backgroundColor: colors.primary }];
  return <IconButton icon={Plus} color="onPrimary" size={28} style={style} {...props} />;
}

export default memo(AddButton);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GAP,
    bottom: GAP,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
  },
});
