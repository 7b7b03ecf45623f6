import Menu from 'lucide-react-native/icons/menu';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../ui/IconButton';

function MenuButton({ onPress }) {
  const { t } = useTranslation();
  return <IconButton icon={Menu} label={t('menu.open')} onPress={onPress} style={styles.button} />;
}

export default memo(MenuButton);

const styles = StyleSheet.create({
  button: { marginLeft: 6 },
});
