import { useNavigation } from '@react-navigation/native';
import { encodeInviteLink } from '@weekly-timetable/core';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { inviteHeld, selectAccount } from '../../store/account/slice';
import { checkInvite } from '../../store/family/calls';
import { joinGroup } from '../../store/family/membership';
import { openInApp } from '../../util/installedApp/openInApp';
import { APP_LINK_BASE } from '../../util/server';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Notice from '../ui/Notice';
import { useServerCall } from './useServerCall';
import { useOpenSharedTimetable } from './useOpenSharedTimetable';

/**
 * Null while the server is being asked. Signed out it may not be asked, and then, as when it does
 * not answer, only Join can tell.
 */
function useIsExpired(invite) {
  const dispatch = useDispatch();
  const { user } = useSelector(selectAccount);
  const [isExpired, setIsExpired] = useState(user ? null : false);
  useEffect(() => {
    dispatch(checkInvite(invite.inviteCode)).then(
      () => setIsExpired(false),
      ({ code }) => setIsExpired(code === 'inviteExpired'),
    );
  }, [dispatch, invite]);
  return isExpired;
}

export default function InviteOffer({ invite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const openTimetable = useOpenSharedTimetable();
  const { run, isBusy, error, code } = useServerCall();
  const { user, group, hasExpired } = useSelector(selectAccount);
  const isExpired = useIsExpired(invite);
  const isChecking = isExpired === null;
  const waitsForSignIn = useRef(false);
  const hasJoined = group?.inviteCode === invite.inviteCode && !isBusy;

  function join() {
    waitsForSignIn.current = !user;
    if (user) run(joinGroup(invite.inviteCode), () => openTimetable());
    else navigation.navigate('SignIn', { formName: hasExpired ? 'signin' : 'signup' });
  }

  // Someone who pressed Join and then signed in need not press it again.
  const carryOn = useEffectEvent(() => waitsForSignIn.current && user && join());
  useEffect(() => navigation.addListener('focus', () => carryOn()), [navigation]);

  if (isExpired || code === 'inviteExpired') {
    return (
      <EmptyState
        icon={Unlink}
        title={t('family.invite.expired')}
        message={t('family.invite.askAgain')}
      >
        <Button
          kind="secondary"
          label={t('family.invite.another')}
          onPress={() => dispatch(inviteHeld(null))}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Users}
      title={invite.name || t('family.invite.unnamed')}
      message={
        hasJoined ? t('family.invite.alreadyJoined') : !isChecking && t('family.invite.offer')
      }
    >
      {error ? <Notice tone="error" message={error} /> : null}
      {hasJoined ? (
        <Button label={t('family.invite.open')} onPress={() => openTimetable()} />
      ) : (
        <Button label={t('family.invite.join')} busy={isBusy || isChecking} onPress={join} />
      )}
      {openInApp ? (
        <Button
          kind="plain"
          label={t('share.openInApp')}
          onPress={() => openInApp(encodeInviteLink(invite, { baseUrl: APP_LINK_BASE }))}
        />
      ) : null}
    </EmptyState>
  );
}
