import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, useTheme } from '../../../context/theme';
import Button from '../../ui/Button';
import Tappable from '../../ui/Tappable';
import Text from '../../ui/Text';
import PhotoCutout from '../PhotoCutout';
import { placeOf, titleOf, whenOf } from '../wording';

/** Text that no row used, each as the lesson that a tap makes of it. */
export default function UnusedText({ rows, onAdd }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!rows.length) return null;

  return (
    <View style={styles.list}>
      <Text size="small" color="muted">
        {t('draft.unused.help')}
      </Text>
      {rows.map((row) => (
        <Tappable
          key={row.reading.key}
          aria-label={t('draft.unused.add', { name: `${titleOf(row)}, ${whenOf(row, 'long')}` })}
          onPress={() => onAdd([row])}
          style={styles.row}
        >
          <PhotoCutout reading={row.reading} width={88} height={TOUCH_SIZE} />
          <View style={styles.words}>
            <Text numberOfLines={2}>{titleOf(row)}</Text>
            <Text size="small" color="muted">
              {placeOf(row)}
            </Text>
          </View>
          <Plus size={22} color={colors.primary} />
        </Tappable>
      ))}
      {rows.length > 2 ? (
        <Button
          kind="secondary"
          compact
          label={t('draft.unused.addAll', { number: rows.length })}
          onPress={() => onAdd(rows)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
});
