import { groupBy } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useTheme } from '../../context/theme';
import Text from '../ui/Text';
import DayHeader from './DayHeader';
import { AXIS_WIDTH } from './TimeAxis';

/** At most, at the usual text size and with no holiday. */
export const HEADER_HEIGHT = { dated: 48, undated: 28 };

/**
 * The weekdays of a `layout`, with their dates unless it is `undated`, and its holidays' names.
 * `children` go in the corner above the axis.
 */
export default function DayHeaders({ layout, undated, today, openDate, onPressDate, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pressDate = useLatestCallback((date) => onPressDate(date));
  // Above one open day, they have no columns to line up with.
  const evenWidth = openDate && layout.columns[0].width / layout.days.length;
  const holidays = groupBy(
    layout.columns.filter(({ holiday }) => holiday),
    ({ holiday }) => holiday,
  );

  return (
    <View style={[styles.all, { borderColor: colors.border }]}>
      <View style={styles.headers}>
        <View style={styles.corner}>{children}</View>
        {layout.days.map(({ day, date, width }) => (
          <DayHeader
            key={day}
            day={day}
            date={undated ? undefined : date}
            width={evenWidth || width}
            isToday={date === today}
            isOpen={date === openDate}
            t={t}
            onPress={onPressDate && pressDate}
          />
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
  holiday: {
    justifyContent: 'center',
    paddingVertical: 3,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
  },
});
