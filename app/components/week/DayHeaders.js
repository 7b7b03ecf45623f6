import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, useTheme } from '../../context/theme';
import { formatDay } from '../../util/time/format';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';
import { HOUR_GUTTER } from './HourLines';

export default function DayHeaders({ days, today, openDay, onPressDay }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Header = onPressDay ? Tappable : View;
  const asButton = (day) => ({
    'aria-label':
      day === today ? t('week.today', { day: formatDay(day, 'long') }) : formatDay(day, 'long'),
    'aria-expanded': day === openDay,
    onPress: () => onPressDay(day),
  });

  return (
    <View style={styles.headers}>
      {days.map((day) => (
        <Header
          key={day}
          style={[styles.header, day === openDay && { borderColor: colors.primary }]}
          {...(onPressDay && asButton(day))}
        >
          <View style={[styles.circle, day === today && { backgroundColor: colors.primary }]}>
            <Text
              size="caption"
              bold
              maxFontSizeMultiplier={1.3}
              color={day === today ? 'onPrimary' : 'onBackground'}
            >
              {formatDay(day)}
            </Text>
          </View>
        </Header>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headers: { flexDirection: 'row', paddingLeft: HOUR_GUTTER },
  header: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  circle: {
    minWidth: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
