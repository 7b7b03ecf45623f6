import { weekLetter } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay, formatShortTime } from '../../../util/time/format';
import Text from '../../ui/Text';

const TAG = { width: 60, height: 14 };
// The least distance between two tags, above the picture and beside it.
const ROOM = { columns: 30, rows: TAG.height };

/** Tags outside the picture that say which day and time each step is taken for. */
export default function GridHeadings({ page, stage, color }) {
  const { table } = page;
  const { t } = useTranslation();
  if (table.layout === 'list') return null;
  const days = page.days.map(
    ({ day, week }) => day && `${formatDay(day)}${week ? ` ${weekLetter(week)}` : ''}`,
  );
  const times = page.times.map(({ period, start }) =>
    start === null ? period !== null && t('week.period', { name: period }) : formatShortTime(start),
  );
  const [across, down] = table.layout === 'daysDown' ? [times, days] : [days, times];

  function tagsOf(axis, labels) {
    const lines = table[axis];
    const side = axis === 'columns' ? 0 : 1;
    let last = -Infinity;
    return lines.slice(1).map((line, index) => {
      const middle = (lines[index] + line) / 2;
      const place = stage.toStage(side ? [table.columns[0], middle] : [middle, table.rows[0]]);
      if (place[side] - last < ROOM[axis]) return null;
      last = place[side];
      const at = side
        ? {
            left: stage.left - TAG.width - 3,
            top: place[1] - TAG.height / 2,
            alignItems: 'flex-end',
          }
        : { left: place[0] - TAG.width / 2, top: stage.top - TAG.height - 3 };
      return (
        <View key={`${axis} ${index}`} style={[styles.place, at]}>
          <Text
            bold
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.tag, { backgroundColor: color }]}
          >
            {labels[index] || '?'}
          </Text>
        </View>
      );
    });
  }

  return (
    <View aria-hidden testID="grid-headings" style={styles.layer}>
      {tagsOf('columns', across)}
      {tagsOf('rows', down)}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  place: { position: 'absolute', ...TAG, alignItems: 'center' },
  tag: {
    fontSize: 10,
    lineHeight: TAG.height,
    paddingHorizontal: 3,
    borderRadius: 4,
    overflow: 'hidden',
    color: 'white',
  },
});
