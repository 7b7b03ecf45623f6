import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP, RADIUS, useTheme } from '../../context/theme';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';

/** Floats over the empty grid, whose slots can still be tapped around it. */
export default function EmptyWeek({ ways }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.place]}>
      <ScrollView
        style={[styles.card, { backgroundColor: colors.background, borderColor: colors.border }]}
      >
        <EmptyState icon={CalendarDays} title={t('week.empty')} message={t('week.emptyHint')}>
          <Button {...ways.event} icon={Plus} label={t('actions.add')} />
          <Button {...ways.photo} kind="secondary" label={t('week.photo')} />
          <Button {...ways.scan} kind="plain" />
        </EmptyState>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: GAP,
    pointerEvents: 'box-none',
  },
  card: { flexGrow: 0, width: '100%', maxWidth: 290, borderRadius: 2 * RADIUS, borderWidth: 1 },
});
