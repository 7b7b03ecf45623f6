import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, RADIUS, READABLE_WIDTH, useTheme } from '../../context/theme';
import IconButton from './IconButton';
import TapShield, { shielded } from './TapShield';
import Text from './Text';
import { useKeepFocusInView } from './useKeepFocusInView';

/** A panel over the bottom of the screen. iOS shows one at a time, so never open two. */
export default function Sheet({ visible = true, title, footer, onClose, onDismiss, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const keepFocusInView = useKeepFocusInView();
  const { top, bottom } = useSafeAreaInsets();
  // iOS would leave it above a screen that a link or a reminder has opened.
  const isFocused = useIsFocused();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      visible={visible && isFocused}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={shielded(onClose)}
          style={[styles.outside, { minHeight: top + GAP }]}
        />
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.background, paddingBottom: bottom + GAP },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" size="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('actions.close')} color="muted" onPress={onClose} />
          </View>
          <ScrollView
            {...keepFocusInView}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  outside: { flex: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: 2 * RADIUS,
    borderTopRightRadius: 2 * RADIUS,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: GAP },
  title: { flex: 1 },
  content: { paddingHorizontal: GAP, gap: 12 },
  footer: { paddingHorizontal: GAP, paddingTop: 12, gap: 8 },
});
