import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import { formatHour, formatShortTime } from '../../util/time/format';
import { formatPeriod } from '../common/wording';
import Text from '../ui/Text';
import { sameProps } from './sameProps';

export const AXIS_WIDTH = 34;
const ROOM_FOR_END = 70;

/** The lines across the grid, with their hours or periods down the left. */
function TimeAxis({ rows }) {
  const { colors } = useTheme();
  const label = (words, props) => (
    <Text center color="muted" allowFontScaling={false} style={styles.label} {...props}>
      {words}
    </Text>
  );
  const period = ({ name, startMin, endMin, height }, next) => (
    <>
      {label(formatShortTime(startMin))}
      {label(formatPeriod(name), {
        bold: true,
        color: 'onBackground',
        numberOfLines: 1,
        style: [styles.label, name.length < 3 && styles.name],
      })}
      {label(height >= ROOM_FOR_END && next?.startMin !== endMin ? formatShortTime(endMin) : null)}
    </>
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.end, { borderColor: colors.border }]}>
      {rows.map((row, index) => {
        const line = [styles.row, { top: row.top, borderColor: colors.border }];
        const height = row.height + StyleSheet.hairlineWidth;
        return row.name ? (
          <View key={index} style={[line, styles.period, { height }]}>
            {period(row, rows[index + 1])}
          </View>
        ) : (
          <Text key={index} color="muted" allowFontScaling={false} style={[line, styles.hour]}>
            {formatHour(row.startMin / 60, rows[0].startMin / 60)}
          </Text>
        );
      })}
    </View>
  );
}

export default memo(TimeAxis, sameProps('rows'));

const styles = StyleSheet.create({
  end: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingTop: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  period: { justifyContent: 'space-between', borderBottomWidth: StyleSheet.hairlineWidth },
  hour: { paddingLeft: 4, fontSize: 10, lineHeight: 12 },
  label: { width: AXIS_WIDTH, fontSize: 10, lineHeight: 12 },
  name: { fontSize: 11, lineHeight: 13 },
});
