import {
  blockColors,
  isWeekend,
  lessonsInCell,
  listPeriods,
  shownDays,
  usualTimes,
} from '@weekly-timetable/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { TOUCH_SIZE, useTheme } from '../../../context/theme';
import { joinParts } from '../../../util/joinParts';
import { formatDay, formatShortTime, formatTime } from '../../../util/time/format';
import { formatLetters, formatPeriod } from '../../common/wording';
import Button from '../../ui/Button';
import Tappable from '../../ui/Tappable';
import Text from '../../ui/Text';

const MOST_TEXT_SCALE = 1.3;
/** Below this width, one line of a cell holds a single kanji when there are seven days. */
const SMALL_PHONE = 360;

function Cell({ label, lessons, showsLetters, isNarrow, onPress }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const letters = ({ weeks }) => showsLetters && weeks && formatLetters(weeks);
  const contents = lessons.map((lesson) => joinParts(lesson.title, letters(lesson))).join(', ');
  return (
    <Tappable
      repeats
      aria-label={`${label}: ${contents || t('timetables.fill.empty')}`}
      onPress={onPress}
      style={[styles.cell, { backgroundColor: colors.surface }]}
    >
      {lessons.slice(0, 2).map((lesson) => {
        const { fill, ink } = blockColors(lesson.color, isDark);
        const line = {
          size: 'caption',
          maxFontSizeMultiplier: MOST_TEXT_SCALE,
          numberOfLines: 1,
          style: [styles.words, { color: ink }],
        };
        const isAlone = lessons.length === 1;
        const hasDetail = isAlone && !isNarrow;
        return (
          <View key={lesson.id} style={[styles.lesson, { backgroundColor: fill }]}>
            <Text {...line} bold numberOfLines={isAlone && isNarrow ? 2 : 1}>
              {[!hasDetail && letters(lesson), lesson.title].filter(Boolean).join(' ')}
            </Text>
            {hasDetail ? (
              <Text {...line}>{joinParts(letters(lesson), lesson.location)}</Text>
            ) : null}
          </View>
        );
      })}
    </Tappable>
  );
}

/** A cell for each period of each day. Unlike Week's blocks, none moves as they fill. */
export default function CellGrid({ timetable, week, onPress }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const firstDay = useSelector((state) => state.settings.firstDay);
  const [hasWeekend, setWeekend] = useState(() =>
    timetable.events.some(({ day, date }) => !date && isWeekend(day)),
  );
  const [usualRows] = useState(() => usualTimes(timetable));
  const days = shownDays(firstDay, !hasWeekend);
  const rows = timetable.periods ? listPeriods(timetable.periods) : usualRows;
  const small = {
    size: 'caption',
    center: true,
    maxFontSizeMultiplier: MOST_TEXT_SCALE,
    numberOfLines: 1,
  };

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        <View style={styles.axis} />
        {days.map((day) => (
          <Text key={day} {...small} bold style={styles.fill}>
            {formatDay(day)}
          </Text>
        ))}
      </View>
      {rows.map(({ id, name, startMin, endMin }) => {
        const period = name && formatPeriod(name);
        return (
          <View key={id ?? startMin} style={styles.row}>
            <View aria-hidden style={styles.axis}>
              {period ? (
                <Text {...small} bold>
                  {period}
                </Text>
              ) : null}
              <Text {...small} color="muted" style={styles.words}>
                {formatShortTime(startMin)}
              </Text>
            </View>
            {days.map((day) => (
              <Cell
                key={day}
                label={`${formatDay(day, 'long')} ${period ?? formatTime(startMin)}`}
                lessons={lessonsInCell(timetable, { day, startMin, endMin }, week)}
                showsLetters={!week && timetable.rotation}
                isNarrow={hasWeekend && width < SMALL_PHONE}
                onPress={() => onPress({ day, startMin, endMin })}
              />
            ))}
          </View>
        );
      })}
      {hasWeekend ? null : (
        <Button
          kind="plain"
          compact
          icon={Plus}
          label={t('timetables.fill.weekend')}
          onPress={() => setWeekend(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3, marginLeft: -10, marginRight: -6 },
  row: { flexDirection: 'row', gap: 3 },
  fill: { flex: 1 },
  axis: { width: 38, justifyContent: 'center' },
  cell: { flex: 1, minHeight: TOUCH_SIZE + 2, borderRadius: 6, overflow: 'hidden' },
  lesson: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 3 },
  words: { fontSize: 11 },
});
