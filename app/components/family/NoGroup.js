import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectAccount } from '../../store/account/slice';
import { selectPurchased } from '../../store/entitlement';
import { refreshAccount } from '../../store/family/membership';
import { describeError } from '../../util/i18n/describeError';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import { useServerCall } from './useServerCall';

/** Family for someone who is signed out, is in no group, or whose group could not be fetched. */
export default function NoGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run, isBusy } = useServerCall();
  const { user, isGroupKnown, loadError } = useSelector(selectAccount);
  const purchased = useSelector(selectPurchased);
  const opens = (route) => ({ onPress: () => navigation.navigate(route) });
  const invitation = (key) => ({ icon: Users, title: t('family.headline'), message: t(key) });

  if (!user) {
    return (
      <EmptyState {...invitation('family.signedOut')}>
        <Button label={t('family.signin.action')} {...opens('SignIn')} />
      </EmptyState>
    );
  }
  if (!isGroupKnown) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('family.notLoaded')}
        message={loadError && describeError({ code: loadError }, 'family')}
      >
        <Button
          label={t('actions.retry')}
          busy={isBusy || !loadError}
          onPress={() => run(refreshAccount())}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState {...invitation(purchased ? 'family.canCreate' : 'family.noGroup')}>
      <Button label={t('family.create.action')} {...opens(purchased ? 'CreateGroup' : 'Paywall')} />
      <Button kind="secondary" label={t('family.joinWithLink')} {...opens('Invite')} />
    </EmptyState>
  );
}
