import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import { formatHour } from '../../util/time/format';
import Text from '../ui/Text';

export const HOUR_GUTTER = 32;

export default function HourLines({ hours: { startHour, endHour }, scale }) {
  useTranslation();
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.lines, { borderColor: colors.border }]}
    >
      {Array.from({ length: endHour - startHour }, (_, index) => startHour + index).map((hour) => (
        <View
          key={hour}
          style={[styles.line, { top: scale.offsetOf(hour * 60), borderColor: colors.border }]}
        >
          <Text center color="muted" allowFontScaling={false} style={styles.label}>
            {formatHour(hour, startHour)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { borderBottomWidth: StyleSheet.hairlineWidth },
  line: { position: 'absolute', left: 0, right: 0, borderTopWidth: StyleSheet.hairlineWidth },
  label: { width: HOUR_GUTTER, paddingTop: 2, fontSize: 10, lineHeight: 12 },
});
