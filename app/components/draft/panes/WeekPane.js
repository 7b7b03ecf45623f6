import {
  addDays,
  datesOfWeek,
  isWeekend,
  rotationWeekOn,
  shownDays,
  toDateText,
  weekWithLessons,
} from '@weekly-timetable/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { GAP, TOUCH_SIZE, useTheme } from '../../../context/theme';
import { joinParts } from '../../../util/joinParts';
import { formatDate } from '../../../util/time/format';
import { useNow } from '../../../util/time/useNow';
import IconButton from '../../ui/IconButton';
import Text from '../../ui/Text';
import WeekGrid from '../../week/WeekGrid';
import { describeWeeks } from '../../common/dateWording';

const HOUR_HEIGHT = 28;

// Until it is known which week it is now, week A stands for both.
const isDrawn = ({ checked, placed, errors, lesson }) =>
  checked && placed && !(errors.includes('needsWeek') && !lesson.weeks.includes(1));

/**
 * The week as it would be after Save. What the target timetable holds already is grey. With dates
 * it opens on a week that has lessons, and turns to that of a marked row.
 */
export default function WeekPane({
  calendar,
  entries,
  staying,
  markedIds,
  onPick,
  onAdd,
  width,
  height,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = toDateText(useNow());
  const firstDay = useSelector((state) => state.settings.firstDay);
  const [turned, setTurned] = useState({});
  const timetable = useMemo(() => {
    const existing = staying.map((event) => ({ ...event, color: colors.border, isExisting: true }));
    return {
      ...calendar,
      events: [...existing, ...entries.filter(isDrawn).map(({ lesson }) => lesson)],
    };
  }, [calendar, entries, staying, colors]);
  const days = shownDays(firstDay).filter(
    (day) => !isWeekend(day) || timetable.events.some((event) => event.day >= day),
  );

  const markedId = markedIds.length === 1 ? markedIds[0] : null;
  const wanted = timetable.events.filter(({ id, isExisting }) =>
    markedId ? id === markedId : !isExisting,
  );
  const date =
    (turned.markedId === markedId && turned.date) ||
    weekWithLessons(timetable, wanted, turned.date ?? today);
  const dates = date && datesOfWeek(date, days);
  const week = date && rotationWeekOn(timetable, dates[dates.length >> 1]);
  const arrow = (icon, key, step) => (
    <IconButton
      repeats
      icon={icon}
      size={22}
      label={t(`week.${key}`)}
      onPress={() => setTurned({ markedId, date: addDays(date, 7 * step) })}
    />
  );

  return (
    <View testID="preview-week">
      {date ? (
        <View style={styles.bar}>
          <Text size="small" bold style={styles.title}>
            {joinParts(
              formatDate(dates[0], 'calendarMonth'),
              week && describeWeeks({ weeks: [week] }),
            )}
          </Text>
          {arrow(ChevronLeft, 'previousWeek', -1)}
          {arrow(ChevronRight, 'nextWeek', 1)}
        </View>
      ) : null}
      <WeekGrid
        {...(date ? { timetable, date } : { events: timetable.events, periods: timetable.periods })}
        days={days}
        hourHeight={HOUR_HEIGHT}
        width={width}
        height={date ? height - TOUCH_SIZE : height}
        selectedIds={markedIds}
        onPressEvent={(event) => event.isExisting || onPick(event.id)}
        onPressSlot={onAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: GAP },
  title: { flex: 1 },
});
