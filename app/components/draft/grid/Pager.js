import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../ui/IconButton';
import Text from '../../ui/Text';

/** Goes round the lines or the lessons, as `of` says, with the chosen one's name between its arrows. */
export default function Pager({ of, index, count, onChange, children }) {
  const { t } = useTranslation();
  const arrow = (key, icon, by) => (
    <IconButton
      repeats
      icon={icon}
      label={t(`draft.grid.${key}.${of}`)}
      onPress={() => onChange((index + by + count) % count)}
    />
  );
  return (
    <View style={styles.pager}>
      {arrow('previous', ChevronLeft, -1)}
      <Text bold center role="status" aria-live="polite" style={styles.name}>
        {children}
      </Text>
      {arrow('next', ChevronRight, 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
