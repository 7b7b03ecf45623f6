import { isInRange, rotationWeekOn, weekLetter } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';

/** The rotation's letter for `dates`, if they have one. `onPress` gets the date that it is for. */
export default function WeekLetter({ timetable, dates, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A rotation can turn on any weekday, and most of a week lies with its middle.
  const inTerm = dates.filter((date) => isInRange(date, timetable));
  const date = inTerm[inTerm.length >> 1];
  const week = date && rotationWeekOn(timetable, date);
  if (!week) return null;

  const letter = weekLetter(week);
  const Box = onPress ? Tappable : View;
  return (
    <Box
      testID="week-letter"
      aria-label={t('week.letter', { letter })}
      style={styles.box}
      {...(onPress ? { onPress: () => onPress(date) } : { role: 'img', accessible: true })}
    >
      <View style={[styles.badge, { backgroundColor: colors.primaryTint }]}>
        <Text size="small" bold color="primary" maxFontSizeMultiplier={1.2}>
          {letter}
        </Text>
      </View>
    </Box>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: 3,
    paddingBottom: 5,
  },
  badge: { width: 24, height: 24, borderRadius: 6, alignItems: 'center', justifyContent: 'center' },
});
