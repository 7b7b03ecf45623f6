import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectReminders, sendTestReminder } from '../../store/reminders';
import Button from '../ui/Button';
import Field from '../ui/Field';

export default function TestReminder() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { permission, pausedUntil, testAt } = useSelector(selectReminders);
  const obstacle = (permission !== 'granted' && 'notAllowed') || (pausedUntil && 'paused');
  const hint = obstacle || (testAt && 'onItsWay');
  return (
    <Field hint={hint && t(`reminders.test.${hint}`)}>
      <Button
        kind="secondary"
        icon={BellRing}
        label={t('reminders.test.send')}
        disabled={Boolean(obstacle)}
        onPress={() => dispatch(sendTestReminder())}
      />
    </Field>
  );
}
