import { useNavigation } from '@react-navigation/native';
import { decodeInviteLink } from '@weekly-timetable/core';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { inviteHeld, selectAccount } from '../../store/account/slice';
import { onIncomingLink } from '../../util/links/incomingLinks';
import { useShowError } from '../common/useShowError';

const INVITE_PATH = /^[^?#]*\/join\/?($|[?#]|%23)/;

/** Opens Invite accept for an invite link, and sign-in when the session has expired. */
export default function FamilyOpener() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showError = useShowError('family');
  const hasExpired = useSelector((state) => selectAccount(state).hasExpired);
  const invite = useSelector((state) => selectAccount(state).invite);
  const showInvite = () => navigation.navigate('Invite', undefined, { pop: true });

  const resume = useEffectEvent(() => invite && showInvite());
  const open = useEffectEvent((url) => {
    if (!INVITE_PATH.test(url)) return;
    try {
      dispatch(inviteHeld(decodeInviteLink(url)));
      showInvite();
    } catch (error) {
      showError(error);
    }
  });
  useEffect(() => {
    resume();
    return onIncomingLink((url) => open(url));
  }, []);

  useEffect(() => {
    if (hasExpired) navigation.navigate('SignIn');
  }, [hasExpired, navigation]);
  return null;
}
