import Bell from 'lucide-react-native/icons/bell';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  askPermission,
  remindersChanged,
  selectReminders,
  selectShouldAsk,
} from '../../store/reminders';
import Notice from '../ui/Notice';
import WeekPrompt from '../common/WeekPrompt';
import RemindingQuestion from './RemindingQuestion';

/** Above the week: word that scheduling has failed, or the one question that reminders have. */
function ReminderNotices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const shouldAsk = useSelector(selectShouldAsk);
  const failed = useSelector((state) => selectReminders(state).failed);

  if (failed) {
    return <Notice tone="error" message={t('reminders.status.failed')} style={styles.notice} />;
  }
  const permissionPrompt = (
    <WeekPrompt
      icon={Bell}
      message={t('reminders.permission.why')}
      action={{
        label: t('reminders.permission.allowShort'),
        onPress: () => dispatch(askPermission()),
      }}
      decline={{
        label: t('reminders.permission.notNow'),
        onPress: () => dispatch(remindersChanged({ prompt: 'answered' })),
      }}
    />
  );
  return (
    <RemindingQuestion style={styles.notice} otherwise={shouldAsk ? permissionPrompt : null} />
  );
}

export default memo(ReminderNotices);

const styles = StyleSheet.create({
  notice: { marginHorizontal: 8, marginBottom: 8 },
});
