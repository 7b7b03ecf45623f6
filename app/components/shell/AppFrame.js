import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import ChoicesProvider from './ChoicesProvider';
import Openers from './Openers';
import StorageNotices from './StorageNotices';
import Toast from './Toast';
import UpdateNotice from './UpdateNotice';

// One element for good, which React skips each time the navigator renders.
const AFTER_SCREENS = (
  <>
    <StorageNotices />
    <Toast />
    <Openers />
    <UpdateNotice />
  </>
);

/** What surrounds every screen. */
export default function AppFrame({ children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.background }]}>
      <ChoicesProvider>
        {children}
        {AFTER_SCREENS}
      </ChoicesProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
