import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import CredentialsForm from '../components/family/CredentialsForm';
import Screen from '../components/ui/Screen';
import Text from '../components/ui/Text';
import { changePassword } from '../store/account/actions';
import { toastShown } from '../store/toast';

export default function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();

  function finish() {
    dispatch(toastShown({ message: t('family.password.done') }));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={t('family.password.action')}>
      <Text color="muted">{t('family.password.message')}</Text>
      <CredentialsForm formName="password" submit={changePassword} onDone={finish} />
    </Screen>
  );
}
