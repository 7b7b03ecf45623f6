import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import FamilyOpener from '../family/FamilyOpener';
import PendingPhotoOpener from '../photo/PendingPhotoOpener';
import ReminderOpener from '../reminders/ReminderOpener';
import ShareLinkOpener from '../share/ShareLinkOpener';
import WidgetOpener from '../widgets/WidgetOpener';
import ChoicesProvider from './ChoicesProvider';
import StorageNotices from './StorageNotices';
import Toast from './Toast';
import UpdateNotice from './UpdateNotice';

/** What surrounds every screen, including the parts that open one when asked from outside. */
export default function AppFrame({ children }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [canNavigate, setCanNavigate] = useState(false);
  useEffect(() => navigation.addListener('ready', () => setCanNavigate(true)), [navigation]);

  return (
    <View style={[styles.frame, { backgroundColor: colors.background }]}>
      <ChoicesProvider>
        {children}
        <StorageNotices />
        <Toast />
        {canNavigate ? (
          <>
            <FamilyOpener />
            <ShareLinkOpener />
            <ReminderOpener />
            <PendingPhotoOpener />
            <WidgetOpener />
            <UpdateNotice />
          </>
        ) : null}
      </ChoicesProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
