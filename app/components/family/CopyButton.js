import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { toastShown } from '../../store/toast';
import Button from '../ui/Button';

export default function CopyButton({ text, ...rest }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  async function copy() {
    const isCopied = await setStringAsync(text);
    const message = t(isCopied ? 'family.copied' : 'family.notCopied');
    dispatch(toastShown({ message, isError: !isCopied }));
  }

  return <Button icon={Copy} onPress={copy} {...rest} />;
}
