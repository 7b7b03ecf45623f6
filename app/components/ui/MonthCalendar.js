import { shownDays, toDateText } from '@weekly-timetable/core';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
// The package's index would bring its agenda, timeline and lists into the bundle.
import MonthGrid from 'react-native-calendars/src/calendar';
import { useSelector } from 'react-redux';
import { TOUCH_SIZE, useTheme } from '../../context/theme';
import { formatDate, formatDay } from '../../util/time/format';
import IconButton from './IconButton';
import Tappable from './Tappable';
import Text from './Text';

// The library passes only its own props to a day.
const Picking = createContext(null);

const GRID = {
  'stylesheet.calendar.main': {
    container: {},
    // Always as high as six weeks, so that the arrows stay under the finger.
    monthView: { minHeight: 6 * (TOUCH_SIZE + 2) },
    week: { flexDirection: 'row', marginBottom: 2 },
    dayContainer: { flex: 1 },
  },
};

const NoHeader = () => null;

function Header({ month, firstDay, onChange }) {
  const { t } = useTranslation();
  function addMonth(months) {
    const next = dayjs(month).add(months, 'month').format('YYYY-MM-DD');
    onChange(next);
    // VoiceOver has no live regions.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(formatDate(next, 'calendarMonth'));
  }
  const arrow = (icon, key, months) => (
    <IconButton repeats icon={icon} label={t(key)} onPress={() => addMonth(months)} />
  );
  return (
    <>
      <View style={styles.row}>
        {arrow(ChevronLeft, 'editor.calendar.earlier', -1)}
        <Text bold center aria-live="polite" style={styles.fill}>
          {formatDate(month, 'calendarMonth')}
        </Text>
        {arrow(ChevronRight, 'editor.calendar.later', 1)}
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {shownDays(firstDay).map((day) => (
          <Text key={day} size="caption" color="muted" center style={styles.fill}>
            {formatDay(day)}
          </Text>
        ))}
      </View>
    </>
  );
}

function Day({ date: { dateString: date, day } }) {
  const { colors } = useTheme();
  const { from, until, earliest, today, markOn, onPick } = useContext(Picking);
  const mark = markOn?.(date);
  const isEnd = date === from || date === until;
  const isInside = from <= date && date <= until;
  return (
    <Tappable
      repeats={Boolean(markOn)}
      aria-label={[formatDate(date, 'calendarDay'), mark?.label].filter(Boolean).join(': ')}
      aria-pressed={isEnd || isInside || Boolean(mark)}
      disabled={date < earliest}
      onPress={() => onPick(date)}
      style={[
        styles.day,
        isInside && from !== until && { backgroundColor: colors.primaryTint },
        date === from && styles.first,
        date === until && styles.last,
      ]}
    >
      <View
        style={[
          styles.circle,
          { borderColor: date === today ? colors.primary : 'transparent' },
          isEnd && { backgroundColor: colors.primary },
          mark && [styles.marked, { backgroundColor: mark.fill }],
        ]}
      >
        <Text
          bold={isEnd}
          color={isEnd ? 'onPrimary' : 'onBackground'}
          maxFontSizeMultiplier={mark ? 1 : 1.5}
          style={mark && { color: mark.ink }}
        >
          {day}
        </Text>
        {mark ? (
          <Text
            bold
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.mark, { color: mark.ink }]}
          >
            {mark.label}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
}

/**
 * A month to pick from, with `from` to `until` marked. Dates are `YYYY-MM-DD`. For stamping dates,
 * `markOn(date)` gives a date's `{ label, fill, ink }`, if it has one.
 */
export default function MonthCalendar({
  from,
  until = from,
  opensAt = from,
  earliest,
  markOn,
  onPick,
}) {
  const firstDay = useSelector((state) => state.settings.firstDay);
  const today = toDateText(new Date());
  const [month, setMonth] = useState(opensAt ?? earliest ?? today);
  return (
    <Picking value={{ from, until, earliest, today, markOn, onPick }}>
      <Header month={month} firstDay={firstDay} onChange={setMonth} />
      <MonthGrid
        // A grid that turns to another month announces it in English.
        key={month}
        hideExtraDays
        current={month}
        firstDay={firstDay === 'sun' ? 0 : 1}
        customHeader={NoHeader}
        dayComponent={Day}
        theme={GRID}
      />
    </Picking>
  );
}

const ROUND = TOUCH_SIZE / 2;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  weekdays: { paddingVertical: 6 },
  day: { height: TOUCH_SIZE, alignItems: 'center' },
  first: { borderTopLeftRadius: ROUND, borderBottomLeftRadius: ROUND },
  last: { borderTopRightRadius: ROUND, borderBottomRightRadius: ROUND },
  marked: { borderRadius: 8 },
  mark: { fontSize: 10 },
  circle: {
    width: TOUCH_SIZE,
    maxWidth: '100%',
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ROUND,
    borderWidth: 1.5,
  },
});
