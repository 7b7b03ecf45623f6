import { groupBy } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import { formatDate, formatDay } from '../../util/time/format';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';
import { AXIS_WIDTH } from './TimeAxis';

const CIRCLE = 26;
/** At most, at the usual text size and with no holiday. */
export const HEADER_HEIGHT = { dated: 48, undated: 28 };

/**
 * The weekdays of a `layout`, with their dates unless it is `undated`, and its holidays' names.
 * `children` go in the corner above the axis.
 */
export default function DayHeaders({ layout, undated, today, openDate, onPressDate, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Header = onPressDate ? Tappable : View;
  const asButton = (date) => {
    const day = formatDate(date, 'longDate');
    return {
      'aria-label': date === today ? t('week.dayIsToday', { day }) : day,
      'aria-expanded': date === openDate,
      testID: 'day-header',
      repeats: true,
      onPress: () => onPressDate(date),
    };
  };
  // Above one open day, they have no columns to line up with.
  const evenWidth = openDate && layout.columns[0].width / layout.days.length;
  const days = layout.days.map((each) => ({ ...each, width: evenWidth || each.width }));
  const holidays = groupBy(
    layout.columns.filter(({ holiday }) => holiday),
    ({ holiday }) => holiday,
  );

  return (
    <View style={[styles.all, { borderColor: colors.border }]}>
      <View style={styles.headers}>
        <View style={styles.corner}>{children}</View>
        {days.map(({ day, date, width }) => (
          <Header
            key={day}
            style={[styles.header, { width }, date === openDate && { borderColor: colors.primary }]}
            {...(onPressDate && asButton(date))}
          >
            <Text
              size="caption"
              bold={undated || date === today}
              color={date === today ? 'primary' : undated ? 'onBackground' : 'muted'}
              maxFontSizeMultiplier={Math.max(1, Math.min(1.5, width / 30))}
            >
              {formatDay(day)}
            </Text>
            {undated ? null : (
              <View style={[styles.circle, date === today && { backgroundColor: colors.primary }]}>
                <Text
                  size="small"
                  bold
                  maxFontSizeMultiplier={1.2}
                  color={date === today ? 'onPrimary' : 'onBackground'}
                >
                  {Number(date.slice(-2))}
                </Text>
              </View>
            )}
          </Header>
        ))}
      </View>
      {holidays.size > 0 ? (
        <View style={styles.headers}>
          {[...holidays].map(([{ name }, days], index, all) => {
            const endOf = (columns) => (columns ? columns.at(-1).left + columns.at(-1).width : 0);
            const place = {
              marginLeft: days[0].left - endOf(all[index - 1]?.[1]),
              width: endOf(days) - days[0].left,
              backgroundColor: colors.successTint,
            };
            return (
              <View key={days[0].day} style={[styles.holiday, place]}>
                <Text
                  size="caption"
                  bold
                  center
                  color="success"
                  numberOfLines={3}
                  maxFontSizeMultiplier={1.3}
                >
                  {name || t('week.holiday')}
                </Text>
              </View>
            );
          })}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // Its line lies on the grid's first, and stays when that scrolls away.
  all: { borderBottomWidth: StyleSheet.hairlineWidth, marginBottom: -StyleSheet.hairlineWidth },
  headers: { flexDirection: 'row', paddingLeft: AXIS_WIDTH },
  corner: { position: 'absolute', top: 0, bottom: 0, left: 0, width: AXIS_WIDTH },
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
  holiday: {
    justifyContent: 'center',
    paddingVertical: 3,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
  },
});
