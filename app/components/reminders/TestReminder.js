import { isPausedOn } from '@weekly-timetable/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectReminders, sendTestReminder } from '../../store/reminders';
import Button from '../ui/Button';
import Field from '../ui/Field';

export default function TestReminder({ today }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const reminders = useSelector(selectReminders);
  const { permission, testAt } = reminders;
  const obstacle =
    (permission !== 'granted' && 'notAllowed') || (isPausedOn(today, reminders) && 'paused');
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
