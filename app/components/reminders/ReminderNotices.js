import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  askPermission,
  remindersChanged,
  selectReminders,
  selectShouldAsk,
} from '../../store/reminders';
import IconButton from '../ui/IconButton';
import Notice from '../ui/Notice';

/** Above the week: the reason for the permission prompt, or word that scheduling has failed. */
export default function ReminderNotices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const shouldAsk = useSelector(selectShouldAsk);
  const failed = useSelector((state) => selectReminders(state).failed);

  if (failed) {
    return <Notice tone="error" message={t('reminders.status.failed')} style={styles.failed} />;
  }
  if (!shouldAsk) return null;
  return (
    <View style={styles.ask}>
      <Notice
        icon={Bell}
        message={t('reminders.permission.why')}
        action={{
          label: t('reminders.permission.allowShort'),
          onPress: () => dispatch(askPermission()),
        }}
        style={styles.why}
      />
      <IconButton
        icon={X}
        size={20}
        color="muted"
        label={t('reminders.permission.notNow')}
        onPress={() => dispatch(remindersChanged({ prompt: 'answered' }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failed: { marginHorizontal: 8, marginBottom: 8 },
  ask: { flexDirection: 'row', alignItems: 'center', marginLeft: 8, marginBottom: 8 },
  why: { flex: 1 },
});
