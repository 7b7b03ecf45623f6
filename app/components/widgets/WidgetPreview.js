import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from '../../context/theme';
import {
  ROW_HEIGHT,
  WIDGET_PALETTES,
  WIDGET_PADDING,
  WIDGET_RADIUS,
} from '../../util/widgets/look';

/** A likeness of the `small` or `medium` widget, from the same `face` that the real one draws. */
export default function WidgetPreview({ size, face }) {
  const { isDark, colors } = useTheme();
  const { ground, text, muted } = WIDGET_PALETTES[isDark ? 'dark' : 'light'];
  const { today, heading, more, event, rows = [], message } = face;
  const line = (words, style, numberOfLines = 1) =>
    words ? (
      <Text numberOfLines={numberOfLines} style={[{ color: text }, style]}>
        {words}
      </Text>
    ) : null;
  const detail = [styles.detail, { color: muted }];

  return (
    <View
      accessible
      testID={`${size}-widget`}
      style={[styles.widget, styles[size], { backgroundColor: ground, borderColor: colors.border }]}
    >
      {today ? <View style={styles.row}>{line(today, styles.large)}</View> : null}
      {heading ? (
        <View style={styles.row}>
          {line(heading, [detail, styles.bold, styles.stretch])}
          {line(more, [detail, styles.bold])}
        </View>
      ) : null}
      {event ? (
        <View style={styles.event}>
          {line(event.when, [styles.time, styles.bold], 2)}
          <View style={[styles.underline, { backgroundColor: event.color }]} />
          {line(event.title, [styles.large, styles.bold], 2)}
          {line(event.location, detail, 2)}
        </View>
      ) : null}
      {rows.map(({ color, when, title, location, isUnderWay }, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.mark, { backgroundColor: color }]} />
          {line(when, [styles.body, styles.start, isUnderWay && styles.bold])}
          {line(title, [styles.body, styles.bold, styles.title])}
          {line(location, [detail, styles.place])}
        </View>
      ))}
      {line(message, styles.large, 3)}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { minHeight: 158, padding: WIDGET_PADDING, borderRadius: WIDGET_RADIUS, borderWidth: 1 },
  small: { width: 158 },
  medium: { width: '100%', maxWidth: 338 },
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 8 },
  event: { gap: 3 },
  underline: { width: 28, height: 4, borderRadius: 2 },
  mark: { width: 4, height: 16, borderRadius: 2 },
  time: { fontSize: 20 },
  large: { fontSize: 15 },
  body: { fontSize: 14 },
  detail: { fontSize: 13 },
  bold: { fontWeight: '700' },
  start: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  stretch: { flex: 1 },
  title: { flexShrink: 1 },
  place: { flex: 1, textAlign: 'right' },
});
