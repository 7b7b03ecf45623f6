import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';

/** Faint across the week, and bold over today's column if that is shown. */
export default function NowLine({ top, left, todayLeft, todayWidth }) {
  const { colors } = useTheme();
  const ink = { backgroundColor: colors.primary };
  return (
    <View aria-hidden testID="now-line" style={[styles.now, { top: top - 4, left }]}>
      <View style={[styles.faint, ink]} />
      {todayLeft >= 0 ? (
        <View style={[styles.today, { left: todayLeft - 4, width: todayWidth + 4 }]}>
          <View style={[styles.dot, ink]} />
          <View style={[styles.bold, ink]} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  now: {
    position: 'absolute',
    right: 0,
    height: 8,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  faint: { height: 1, opacity: 0.35 },
  today: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  dot: { width: 8, height: 8, borderRadius: 4 },
  bold: { flex: 1, height: 2 },
});
