import {
  FORMATS,
  dayPartsBetween,
  datesOfWeek,
  fileFormatOf,
  isWeekend,
  rotationWeekOn,
  shownDays,
  toDateText,
  weekLetter,
  weekdayOn,
  weeksToPicture,
} from '@weekly-timetable/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { GAP } from '../../context/theme';
import { selectSettings } from '../../store/settings';
import { joinParts } from '../../util/joinParts';
import { formatDateRange } from '../../util/time/format';
import Text from '../ui/Text';
import WeekGrid from '../week/WeekGrid';
import Paper from './Paper';
import ShareCode from './ShareCode';

const GRID_WIDTH = 468;
const GRID_HEIGHT = 640;
// Over a third of the picture's longer side, which still scans after a chat app has shrunk it.
const CODE_SIZE = 440;

function PicturedWeek({ timetable, date }) {
  const { t } = useTranslation();
  const { firstDay } = useSelector(selectSettings);
  const week = datesOfWeek(date, shownDays(firstDay));
  const parts = dayPartsBetween(timetable, week[0], week[6]);
  const hoursInUse =
    Math.ceil(Math.max(0, ...parts.map(({ endMin }) => endMin)) / 60) -
    Math.floor(Math.min(...parts.map(({ startMin }) => startMin)) / 60);
  const cycleWeek = rotationWeekOn(timetable, date);
  const isPlain = fileFormatOf([timetable]) === FORMATS[0];
  // The sender's reminders are no part of the picture.
  const events = timetable.events.map((event) => ({ ...event, reminderMode: 'default' }));
  return (
    <View>
      {isPlain ? null : (
        <Text bold center allowFontScaling={false}>
          {joinParts(
            cycleWeek && t('week.letter', { letter: weekLetter(cycleWeek) }),
            formatDateRange(week[0], week[6]),
          )}
        </Text>
      )}
      <WeekGrid
        {...(isPlain
          ? { events, periods: timetable.periods }
          : { timetable: { ...timetable, events }, date })}
        days={shownDays(firstDay, !parts.some((part) => isWeekend(weekdayOn(part.date))))}
        hourHeight={GRID_HEIGHT / Math.max(10, hoursInUse)}
        width={GRID_WIDTH}
      />
    </View>
  );
}

/** The week above its code, laid out off the screen. `onDrawn` gets the view to capture, once. */
export default function WeekPicture({ timetable, code, onDrawn }) {
  const { t } = useTranslation();
  const view = useRef(null);
  const [isLaidOut, setLaidOut] = useState(false);
  const [dates] = useState(() => weeksToPicture(timetable, toDateText(new Date())));

  const report = useEffectEvent(() => onDrawn(view.current));
  useEffect(() => {
    if (isLaidOut) report();
  }, [isLaidOut]);

  return (
    <View aria-hidden style={styles.offScreen}>
      <Paper
        ref={view}
        testID="week-picture"
        collapsable={false}
        onLayout={() => setLaidOut(true)}
        style={[styles.paper, { width: dates.length * (GRID_WIDTH + GAP) + GAP }]}
      >
        <Text size="display" center allowFontScaling={false}>
          {timetable.name}
        </Text>
        <View style={styles.weeks}>
          {dates.map((date) => (
            <PicturedWeek key={date} timetable={timetable} date={date} />
          ))}
        </View>
        <ShareCode code={code} size={CODE_SIZE} />
        <Text bold center allowFontScaling={false}>
          {t('share.pictureCaption')}
        </Text>
      </Paper>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: 0, left: -10 * GRID_WIDTH },
  paper: { padding: GAP, gap: 4 },
  weeks: { flexDirection: 'row', gap: GAP },
});
