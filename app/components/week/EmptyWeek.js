import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, useTheme } from '../../context/theme';
import Button from '../ui/Button';
import Text from '../ui/Text';

const MOST_TEXT_SCALE = 1.5;

/** Sits under the empty grid, which it asks the user to tap. */
export default function EmptyWeek({ ways }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { borderColor: colors.border }]}>
      <View style={styles.words}>
        <Text role="heading" size="heading" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {t('week.empty')}
        </Text>
        <Text size="small" color="muted" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {t('week.emptyHint')}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          {...ways.event}
          compact
          icon={Plus}
          label={t('actions.add')}
          style={styles.button}
        />
        <Button {...ways.fill} compact kind="secondary" style={styles.button} />
        <Button
          {...ways.photo}
          compact
          kind="secondary"
          label={t('week.photo')}
          style={styles.button}
        />
        <Button {...ways.scan} compact kind="secondary" style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 12, padding: GAP, borderTopWidth: StyleSheet.hairlineWidth },
  words: { gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
