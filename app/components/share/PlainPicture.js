import { useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import Text from '../ui/Text';
import Paper from './Paper';
import PicturedWeek from './PicturedWeek';

const A4 = { width: 842, height: 595 };
const WIDEST_PHONE = 430;
/** The room that the days' names, and any dates above them, take from the hours. */
const HEADINGS = 72;

/** The size of a picture for `use`, and the `margins` around its week: top, sides and bottom. */
export function frameFor(use) {
  if (use === 'page') return { ...A4, margins: [64, 28, 24] };
  const screen = Dimensions.get('screen');
  const [short, long] = [screen.width, screen.height].sort((a, b) => a - b);
  const width = Math.min(WIDEST_PHONE, short);
  const height = Math.round((long * width) / short);
  // The clock and its widgets lie above, and the torch and camera buttons below.
  return { width, height, margins: [Math.round(height * 0.31), 8, Math.round(height * 0.12)] };
}

function LockScreen({ style, ...rest }) {
  const { colors } = useTheme();
  return <View style={[{ backgroundColor: colors.background }, style]} {...rest} />;
}

/** A `PicturedWeek` with no code: a 'lockScreen' in the app's theme, or a 'page' on white. */
export default function PlainPicture({ timetable, date, usual, use, ...rest }) {
  const { width, height, margins } = frameFor(use);
  const [top, side, bottom] = margins;
  const room = { width: width - 2 * side, height: height - top - bottom };
  // Short lessons stretch the grid, which must then shrink to stay inside its margins.
  const [drawnHeight, setDrawnHeight] = useState(0);
  const scale = Math.min(1, room.height / drawnHeight);
  const Ground = use === 'page' ? Paper : LockScreen;

  return (
    <Ground collapsable={false} style={{ width, height }} {...rest}>
      {use === 'page' ? (
        <Text size="display" center allowFontScaling={false} numberOfLines={1} style={styles.name}>
          {timetable.name}
        </Text>
      ) : null}
      <View
        onLayout={({ nativeEvent }) => setDrawnHeight(nativeEvent.layout.height)}
        style={[styles.week, { top, left: side, transform: [{ scale }] }]}
      >
        <PicturedWeek
          timetable={timetable}
          date={date}
          usual={usual}
          width={room.width}
          height={room.height - HEADINGS}
          leastHours={5}
        />
      </View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: 24 },
  week: { position: 'absolute', transformOrigin: 'center top' },
});
