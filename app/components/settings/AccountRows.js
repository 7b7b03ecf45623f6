import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { signOut } from '../../store/account/actions';
import { selectUnsentOps } from '../../store/family/selectors';
import { useConfirm } from '../family/useConfirm';
import { useShowError } from '../common/useShowError';
import ListRow from '../ui/ListRow';

export default function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showError = useShowError('family');
  const username = useSelector((state) => state.account.user?.username);
  const isPending = useSelector((state) => selectUnsentOps(state) > 0);

  if (!username) {
    const openSignIn = () => navigation.navigate('SignIn');
    return <ListRow icon={LogIn} label={t('family.signin.action')} onPress={openSignIn} />;
  }
  return (
    <>
      <ListRow
        icon={LogOut}
        label={t('family.signOut.action')}
        value={username}
        onPress={() =>
          isPending ? confirm('signOut', signOut()) : dispatch(signOut()).catch(showError)
        }
      />
      <ListRow
        icon={UserX}
        color="error"
        label={t('family.delete.action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
