import { fitWidget, widgetsAt } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import Text from '../components/ui/Text';
import WidgetPreview from '../components/widgets/WidgetPreview';
import { GAP, RADIUS, useTheme } from '../context/theme';
import { selectWidgetsFailed } from '../store/widgets';
import { selectWidgetSources, takeSnapshot } from '../store/widgets/snapshot';
import { useNow } from '../util/time/useNow';
import { HOME_SCREEN } from '../util/widgets/homeScreen';
import { MEDIUM_ROWS } from '../util/widgets/look';

export default function WidgetsScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const failed = useSelector(selectWidgetsFailed);
  const now = useNow();
  const snapshot = takeSnapshot(useSelector(selectWidgetSources), now);
  const moment = widgetsAt(snapshot, now, { mayLag: HOME_SCREEN === 'android' });

  return (
    <Screen title={t('widgets.title')}>
      {failed ? <Notice tone="error" message={t('widgets.failed')} /> : null}
      <Text color="muted">{t(`widgets.howToAdd.${HOME_SCREEN}`)}</Text>
      {['small', 'medium'].map((size) => (
        <Section key={size} title={t(`widgets.${size}.name`)}>
          <Text size="small" color="muted">
            {t(`widgets.${size}.description`)}
          </Text>
          <View style={[styles.wallpaper, { backgroundColor: colors.border }]}>
            <WidgetPreview size={size} face={fitWidget(moment[size], snapshot, MEDIUM_ROWS)} />
          </View>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: 'center', marginTop: 8, padding: GAP, borderRadius: RADIUS },
});
