import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import CredentialsForm from '../components/family/CredentialsForm';
import RecoveryCode from '../components/family/RecoveryCode';
import Button from '../components/ui/Button';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import Text from '../components/ui/Text';
import { authenticate } from '../store/account/actions';

const OTHER_FORMS = { signin: ['signup', 'recover'], signup: ['signin'], recover: ['signin'] };

export default function SignInScreen({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasExpired = useSelector((state) => state.account.hasExpired);
  const [formName, setFormName] = useState(route.params?.formName ?? 'signin');
  const [recoveryCode, setRecoveryCode] = useState(null);
  const close = () => navigation.isFocused() && navigation.goBack();

  return (
    <Screen title={t(`family.${formName}.action`)}>
      {recoveryCode ? (
        <RecoveryCode code={recoveryCode} onDone={close} />
      ) : (
        <>
          {hasExpired ? <Notice tone="warning" message={t('family.errors.unauthorized')} /> : null}
          <Text color="muted">{t(`family.${formName}.message`)}</Text>
          <CredentialsForm
            formName={formName}
            submit={(form) => authenticate(formName, form)}
            onDone={(code) => (code ? setRecoveryCode(code) : close())}
          />
          <View>
            {OTHER_FORMS[formName].map((other) => (
              <Button
                key={other}
                kind="plain"
                label={t(`family.${other}.link`)}
                onPress={() => setFormName(other)}
              />
            ))}
          </View>
        </>
      )}
    </Screen>
  );
}
