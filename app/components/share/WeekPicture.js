import { toDateText, weeksToPicture } from '@weekly-timetable/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../context/theme';
import Text from '../ui/Text';
import Paper from './Paper';
import PicturedWeek from './PicturedWeek';
import ShareCode from './ShareCode';

const GRID_WIDTH = 468;
const GRID_HEIGHT = 640;
// Over a third of the picture's longer side, which still scans after a chat app has shrunk it.
const CODE_SIZE = 440;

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
            <PicturedWeek
              key={date}
              timetable={timetable}
              date={date}
              width={GRID_WIDTH}
              height={GRID_HEIGHT}
              leastHours={10}
            />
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
