import { shownHours } from '@weekly-timetable/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../context/theme';
import Text from '../ui/Text';
import WeekGrid from '../week/WeekGrid';
import Paper from './Paper';
import ShareCode from './ShareCode';
import { useDaysToDraw } from './useDaysToDraw';

const WIDTH = 500;
const GRID_HEIGHT = 640;
// Over a third of the picture's height, which still scans after a chat app has shrunk it.
const CODE_SIZE = 440;

/** The week above its code, laid out off the screen. `onDrawn` gets the view to capture, once. */
export default function WeekPicture({ timetable, code, onDrawn }) {
  const { t } = useTranslation();
  const view = useRef(null);
  const [isLaidOut, setLaidOut] = useState(false);
  const days = useDaysToDraw(timetable.events);
  // A picture has no slots to tap, so it leaves out the empty hours at each end.
  const hours = shownHours({ startHour: 24, endHour: 0 }, timetable.events);
  const events = timetable.events.map((event) => ({ ...event, reminderMode: 'default' }));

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
        style={styles.paper}
      >
        <Text size="display" center allowFontScaling={false}>
          {timetable.name}
        </Text>
        <WeekGrid
          events={events}
          days={days}
          hours={hours}
          hourHeight={Math.min(64, GRID_HEIGHT / (hours.endHour - hours.startHour))}
          width={WIDTH - 2 * GAP}
        />
        <ShareCode code={code} size={CODE_SIZE} />
        <Text bold center allowFontScaling={false}>
          {t('share.pictureCaption')}
        </Text>
      </Paper>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: 0, left: -10 * WIDTH },
  paper: { width: WIDTH, padding: GAP, gap: 4 },
});
