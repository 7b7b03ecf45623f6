import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../ui/IconButton';

export default function MenuButton({ onPress }) {
  const { t } = useTranslation();
  return <IconButton icon={Menu} label={t('menu.open')} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { marginLeft: 6 },
});
