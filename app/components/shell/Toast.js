import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { GAP, RADIUS, TOUCH_SIZE, useTheme } from '../../context/theme';
import { selectToast, toastDismissed } from '../../store/toast';
import { useCommitEdit } from '../common/useCommitEdit';
import { ADD_BUTTON_CLEARANCE } from '../ui/AddButton';
import IconButton from '../ui/IconButton';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';

const SHOWN_MS = { plain: 4000, undo: 10_000 };

/** How much of the screen's bottom holds buttons: its footer, or the add button. */
function useClearance() {
  const navigation = useNavigation();
  const [footerHeight, setFooterHeight] = useState(0);
  useEffect(
    () =>
      navigation.addListener('options', ({ data }) =>
        setFooterHeight(data.options?.footerHeight ?? 0),
      ),
    [navigation],
  );
  return Math.max(footerHeight, ADD_BUTTON_CLEARANCE);
}

export default function Toast() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const clearance = useClearance();
  const dispatch = useDispatch();
  const commit = useCommitEdit();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    // An error stays until it has been read and closed, and a keyboard would cover it.
    if (toast.isError) return Keyboard.dismiss();
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      SHOWN_MS[toast.undo ? 'undo' : 'plain'],
    );
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) return null;
  const undo = toast.undo && { label: t('actions.undo'), edit: toast.undo };
  const buttons = [toast.offer, undo].filter(Boolean);
  return (
    <View style={[styles.place, { bottom: bottom + clearance }]}>
      <View
        role={toast.isError ? 'alert' : 'status'}
        style={[styles.toast, { backgroundColor: colors.inverse }]}
      >
        {toast.isError ? <CircleAlert size={20} color={colors.onInverse} /> : null}
        <Text size="small" color="onInverse" style={styles.message}>
          {toast.message}
        </Text>
        {buttons.map(({ label, edit }) => (
          <Tappable key={label} onPress={() => commit(edit)} style={styles.button}>
            <Text size="small" bold color="onInverse">
              {label}
            </Text>
          </Tappable>
        ))}
        <IconButton
          icon={X}
          size={18}
          color="onInverse"
          label={t('actions.dismiss')}
          onPress={() => dispatch(toastDismissed())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: GAP,
    right: GAP,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: GAP,
    borderRadius: RADIUS,
  },
  message: { flex: 1, paddingVertical: 12 },
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
});
