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
import { enter } from '../store/account/actions';

const OTHER_WAYS = { signin: ['signup', 'recover'], signup: ['signin'], recover: ['signin'] };

export default function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasExpired = useSelector((state) => state.account.hasExpired);
  const [way, setWay] = useState('signin');
  const [recoveryCode, setRecoveryCode] = useState(null);
  const close = () => navigation.isFocused() && navigation.goBack();

  return (
    <Screen title={t(`family.${way}.action`)}>
      {recoveryCode ? (
        <RecoveryCode code={recoveryCode} onDone={close} />
      ) : (
        <>
          {hasExpired ? <Notice tone="warning" message={t('family.errors.unauthorized')} /> : null}
          <Text color="muted">{t(`family.${way}.message`)}</Text>
          <CredentialsForm
            way={way}
            submit={(form) => enter(way, form)}
            onDone={(code) => (code ? setRecoveryCode(code) : close())}
          />
          <View>
            {OTHER_WAYS[way].map((other) => (
              <Button
                key={other}
                kind="plain"
                label={t(`family.${other}.link`)}
                onPress={() => setWay(other)}
              />
            ))}
          </View>
        </>
      )}
    </Screen>
  );
}
