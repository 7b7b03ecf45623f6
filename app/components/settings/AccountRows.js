import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useChoose } from '../../context/choices';
import { signOut } from '../../store/account/actions';
import { selectHasUnsentOps, selectSharedTimetables } from '../../store/family/selectors';
import { useShowError } from '../common/useShowError';
import ListRow from '../ui/ListRow';

export default function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const choose = useChoose();
  const showError = useShowError('family');
  const username = useSelector((state) => state.account.user?.username);
  const isPending = useSelector(selectHasUnsentOps);
  const hasSynced = useSelector((state) =>
    selectSharedTimetables(state).some(({ sync }) => sync.outbox.length === 0),
  );
  const opens = (route) => ({ onPress: () => navigation.navigate(route) });

  const askToSignOut = () =>
    choose({
      title: t(isPending ? 'family.signOut.pendingTitle' : 'family.signOut.title'),
      message: [isPending && t('family.signOut.pending'), hasSynced && t('family.signOut.message')]
        .filter(Boolean)
        .join('\n\n'),
      options: [
        { value: {}, label: t('family.signOut.action'), danger: true },
        ...(hasSynced ? [{ value: { keepsCopies: true }, label: t('family.signOut.keep') }] : []),
      ],
      cancelLabel: t('actions.cancel'),
    });

  async function leave() {
    const choice = isPending || hasSynced ? await askToSignOut() : {};
    if (choice) dispatch(signOut(choice)).catch(showError);
  }

  if (!username) {
    return <ListRow icon={LogIn} label={t('family.signin.action')} {...opens('SignIn')} />;
  }
  return (
    <>
      <ListRow icon={LogOut} label={t('family.signOut.action')} value={username} onPress={leave} />
      <ListRow icon={Lock} label={t('family.password.action')} {...opens('ChangePassword')} />
      <ListRow
        icon={KeyRound}
        label={t('family.recoveryCode.title')}
        {...opens('NewRecoveryCode')}
      />
      <ListRow
        icon={UserX}
        color="error"
        label={t('family.delete.action')}
        {...opens('DeleteAccount')}
      />
    </>
  );
}
