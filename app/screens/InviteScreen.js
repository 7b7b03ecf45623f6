import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import InviteLinkForm from '../components/family/InviteLinkForm';
import InviteOffer from '../components/family/InviteOffer';
import Screen from '../components/ui/Screen';
import { inviteHeld } from '../store/account/slice';

export default function InviteScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const invite = useSelector((state) => state.account.invite);
  useEffect(() => () => void dispatch(inviteHeld(null)), [dispatch]);

  return (
    <Screen title={t('family.invite.screen')}>
      {invite ? <InviteOffer key={invite.inviteCode} invite={invite} /> : <InviteLinkForm />}
    </Screen>
  );
}
