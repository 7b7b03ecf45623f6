import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Layers from 'lucide-react-native/icons/layers';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/ui/Button';
import ListRow from '../components/ui/ListRow';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import Text from '../components/ui/Text';
import { selectPurchased, unlock } from '../store/entitlement';
import { toastShown } from '../store/toast';
import { billing } from '../util/billing';

const UNLOCKS = { timetables: Layers, family: Users, photos: Camera };

// Cancelling a purchase is the user's own doing, and needs no message.
const PROBLEMS = {
  purchase: { failed: 'paywall.failed' },
  restore: { failed: 'paywall.restoreFailed', none: 'paywall.nothingToRestore' },
};

export default function PaywallScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const purchased = useSelector(selectPurchased);
  const [running, setRunning] = useState(null);
  const [problem, setProblem] = useState(null);
  const isAvailable = billing.isAvailable();

  async function run(how) {
    setRunning(how);
    const outcome = await dispatch(unlock(how)).then(
      (isUnlocked) => (isUnlocked ? 'unlocked' : 'none'),
      () => 'failed',
    );
    setRunning(null);
    setProblem(PROBLEMS[how][outcome]);
    if (outcome !== 'unlocked') return;
    dispatch(toastShown({ message: t('paywall.unlocked') }));
    if (navigation.isFocused()) navigation.goBack();
  }
  const button = (how) => ({
    label: t(`paywall.${how}`),
    busy: running === how,
    disabled: !isAvailable || running !== null,
    onPress: () => run(how),
  });

  return (
    <Screen
      title={t('paywall.title')}
      footer={
        !purchased && (
          <>
            <Button {...button('purchase')} />
            <Button kind="plain" {...button('restore')} />
          </>
        )
      }
    >
      <Text size="display">{t('paywall.headline')}</Text>
      <View>
        {Object.entries(UNLOCKS).map(([key, icon]) => (
          <ListRow
            key={key}
            bold
            icon={icon}
            label={t(`paywall.${key}`)}
            detail={t(`paywall.${key}Detail`)}
          />
        ))}
      </View>
      {purchased ? (
        <Notice tone="success" message={t('paywall.unlocked')} />
      ) : (
        <Notice
          tone={isAvailable ? 'info' : 'warning'}
          message={t(isAvailable ? 'paywall.noCharge' : 'paywall.unavailable')}
        />
      )}
      {problem ? <Notice tone="error" message={t(problem)} /> : null}
    </Screen>
  );
}
