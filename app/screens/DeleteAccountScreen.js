import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CredentialsForm from '../components/family/CredentialsForm';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import { deleteAccount } from '../store/account/actions';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('family.delete.action')}>
      <Notice tone="warning" message={t('family.delete.message')} />
      <CredentialsForm
        formName="delete"
        submit={deleteAccount}
        onDone={() => navigation.popTo('Home', { screen: 'Settings' })}
      />
    </Screen>
  );
}
