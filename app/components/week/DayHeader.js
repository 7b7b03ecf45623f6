import { clamp } from '@weekly-timetable/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import { formatDate, formatDay } from '../../util/time/format';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';

const CIRCLE = 26;

/** A weekday's name, above its `date` if it has one. */
function DayHeader({ day, date, width, isToday, isOpen, t, onPress }) {
  const { colors } = useTheme();
  const Box = onPress ? Tappable : View;
  const name = onPress && formatDate(date, 'longDate');
  const asButton = onPress && {
    'aria-label': isToday ? t('week.dayIsToday', { day: name }) : name,
    'aria-expanded': isOpen,
    testID: 'day-header',
    repeats: true,
    onPress: () => onPress(date),
  };

  return (
    <Box
      style={[styles.header, { width }, isOpen && { borderColor: colors.primary }]}
      {...asButton}
    >
      <Text
        size="caption"
        bold={!date || isToday}
        color={isToday ? 'primary' : date ? 'muted' : 'onBackground'}
        maxFontSizeMultiplier={clamp(width / 30, 1, 1.5)}
      >
        {formatDay(day)}
      </Text>
      {date ? (
        <View style={[styles.circle, isToday && { backgroundColor: colors.primary }]}>
          <Text
            size="small"
            bold
            maxFontSizeMultiplier={1.2}
            color={isToday ? 'onPrimary' : 'onBackground'}
          >
            {Number(date.slice(-2))}
          </Text>
        </View>
      ) : null}
    </Box>
  );
}

export default memo(DayHeader);

const styles = StyleSheet.create({
  header: {
    minHeight: CIRCLE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 2,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  circle: {
    width: CIRCLE,
    height: CIRCLE,
    marginTop: 1,
    borderRadius: CIRCLE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
