import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import GroupDetails from '../components/family/GroupDetails';
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import Screen from '../components/ui/Screen';
import { selectAccount } from '../store/account/slice';
import { selectPurchased } from '../store/entitlement';
import { refreshAccount } from '../store/family/membership';

export default function FamilyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { user, group } = useSelector(selectAccount);
  const purchased = useSelector(selectPurchased);
  const nextStep = purchased ? 'family.canCreate' : 'family.noGroup';
  const opens = (route) => ({ onPress: () => navigation.navigate(route) });
  useFocusEffect(useCallback(() => void dispatch(refreshAccount()), [dispatch]));

  return (
    <Screen title={t('family.title')}>
      {group ? (
        <GroupDetails />
      ) : (
        <EmptyState
          icon={Users}
          title={t('family.headline')}
          message={t(user ? nextStep : 'family.signedOut')}
        >
          {user ? (
            <>
              <Button
                label={t('family.create.action')}
                {...opens(purchased ? 'CreateGroup' : 'Paywall')}
              />
              <Button kind="secondary" label={t('family.joinWithLink')} {...opens('Invite')} />
            </>
          ) : (
            <Button label={t('family.signin.action')} {...opens('SignIn')} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
