import { useNavigation } from '@react-navigation/native';
import { blockColors, daysBetween, nowAndNext, toDateText } from '@weekly-timetable/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, TOUCH_SIZE, useTheme } from '../../context/theme';
import { selectReminderSettings } from '../../store/reminders';
import { joinParts } from '../../util/joinParts';
import { formatDate, formatDay, formatTime } from '../../util/time/format';
import { useNow } from '../../util/time/useNow';
import Tappable from '../ui/Tappable';
import Text from '../ui/Text';

function describeNext({ title, location, date, day, startMin }, today, t) {
  const daysAhead = daysBetween(today, date);
  const lesson = t(['today.next', 'today.nextTomorrow'][daysAhead] ?? 'today.nextOn', {
    title,
    time: formatTime(startMin),
    day: daysAhead < 7 ? formatDay(day) : formatDate(date),
  });
  return location ? t('today.inRoom', { lesson, location }) : lesson;
}

/** One line above the week: what is on, and what comes next. A tap opens Today. */
export default function NowAndNext({ timetable }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const navigation = useNavigation();
  const now = useNow();
  const { current, next } = nowAndNext(timetable, useSelector(selectReminderSettings), now);
  if (!current && !next) return null;

  const currentWords =
    current && t('today.until', { title: current.title, time: formatTime(current.endMin) });
  const line = joinParts(currentWords, next && describeNext(next, toDateText(now), t));
  return (
    <Tappable
      testID="now-and-next"
      aria-label={t('today.open', { line })}
      onPress={() => navigation.navigate('Today')}
      style={[styles.line, { backgroundColor: colors.surface }]}
    >
      <View
        style={[
          styles.mark,
          { backgroundColor: blockColors((current ?? next).color, isDark).fill },
        ]}
      />
      <Text size="small" numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.words}>
        {line}
      </Text>
      <ChevronRight size={18} color={colors.muted} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 8,
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: RADIUS,
  },
  mark: { width: 4, height: 20, borderRadius: 2 },
  words: { flex: 1 },
});
