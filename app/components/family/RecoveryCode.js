import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { accountChanged } from '../../store/account/slice';
import { useLeaveGuard } from '../common/useLeaveGuard';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Text from '../ui/Text';
import CopyButton from './CopyButton';

export default function RecoveryCode({ code, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const markSaved = useLeaveGuard(true, 'family.code.leave');
  const finish = () => {
    markSaved();
    dispatch(accountChanged({ needsRecoveryCode: false }));
    onDone();
  };
  return (
    <EmptyState icon={KeyRound} title={t('family.code.title')} message={t('family.code.message')}>
      <Text selectable bold center testID="recovery-code">
        {code}
      </Text>
      <CopyButton kind="secondary" label={t('family.code.copy')} text={code} />
      <Button label={t('family.code.saved')} onPress={finish} />
    </EmptyState>
  );
}
