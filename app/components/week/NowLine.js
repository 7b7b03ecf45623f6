import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import { AXIS_WIDTH } from './TimeAxis';

const TIP = 5;

/**
 * The present time at `top`, bold across `column`, which is today's. It is drawn below the blocks,
 * so as to strike out no text. With `tipsOnly` it is the two arrowheads that go above them.
 */
export default function NowLine({ top, column, tipsOnly }) {
  const { colors, isDark } = useTheme();
  const ink = { backgroundColor: colors.primary };
  const left = AXIS_WIDTH + column.left;
  if (tipsOnly) {
    // The dark theme's blue would be lost on a blue block.
    const tip = isDark ? colors.onBackground : colors.primary;
    const place = { top: top - TIP, left: left - 1, width: column.width + 2 };
    return (
      <View style={[styles.tips, place]}>
        <View style={[styles.tip, { borderLeftWidth: TIP, borderLeftColor: tip }]} />
        <View style={[styles.tip, { borderRightWidth: TIP, borderRightColor: tip }]} />
      </View>
    );
  }
  return (
    <View aria-hidden testID="now-line" style={[styles.now, { top: top - 1 }]}>
      <View style={[styles.faint, ink]} />
      <View style={[styles.bold, ink, { left, width: column.width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  now: { position: 'absolute', left: 0, right: 0, height: 2 },
  faint: { height: 1, marginTop: 0.5, marginLeft: AXIS_WIDTH, opacity: 0.35 },
  bold: { position: 'absolute', height: 2 },
  tips: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  tip: { borderTopWidth: TIP, borderBottomWidth: TIP, borderColor: 'transparent' },
});
