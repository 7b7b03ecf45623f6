import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CredentialsForm from '../components/family/CredentialsForm';
import RecoveryCode from '../components/family/RecoveryCode';
import Screen from '../components/ui/Screen';
import Text from '../components/ui/Text';
import { renewRecoveryCode } from '../store/account/actions';

export default function NewRecoveryCodeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [code, setCode] = useState(null);
  return (
    <Screen title={t('family.recoveryCode.title')}>
      {code ? (
        <RecoveryCode code={code} onDone={() => navigation.goBack()} />
      ) : (
        <>
          <Text color="muted">{t('family.recoveryCode.message')}</Text>
          <CredentialsForm formName="recoveryCode" submit={renewRecoveryCode} onDone={setCode} />
        </>
      )}
    </Screen>
  );
}
