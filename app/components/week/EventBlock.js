import { textColorOn } from '@weekly-timetable/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import { moveFocus } from '../../util/focus/moveFocus';
import { joinParts } from '../../util/joinParts';
import { formatDayAndTimes, formatTimes } from '../../util/time/format';
import Tappable from '../ui/Tappable';
import BlockText from './BlockText';

const OVERLAP_RED = '#D50000';
const EDGE = 4;
const ROOMY_WIDTH = 96;
// Nothing legible fits below this, even on its side. The day's own view has the room.
const LEAST_TEXT_WIDTH = 3;

const describe = (event, overlaps, words) =>
  [
    event.title,
    formatDayAndTimes(event, 'long'),
    event.location,
    overlaps && words.overlaps,
    event.reminderMode === 'off' && words.reminderOff,
  ]
    .filter(Boolean)
    .join(', ');

function EventBlock({
  event,
  overlaps,
  selected,
  takesFocus,
  top,
  height,
  left,
  width,
  textScale,
  words,
  onPress,
}) {
  const { colors } = useTheme();
  const view = useRef(null);
  useEffect(() => {
    if (takesFocus) moveFocus(view.current);
  }, [takesFocus]);
  const ink = textColorOn(event.color);
  const isRoomy = width >= ROOMY_WIDTH;
  const padding = isRoomy ? 6 : 2;
  const inset = overlaps ? EDGE + 1 : 0;
  const textWidth = width - 2 * padding - inset;
  const details = joinParts(isRoomy && formatTimes(event), event.location);

  const frame = {
    top,
    height,
    left,
    width,
    paddingLeft: padding + inset,
    paddingRight: padding,
    backgroundColor: event.color,
  };
  const ring = selected && { ...styles.selected, outlineColor: colors.onBackground };
  return (
    <Tappable
      ref={view}
      aria-label={describe(event, overlaps, words)}
      testID="event-block"
      onPress={() => onPress?.(event)}
      style={[styles.block, frame, ring]}
    >
      {textWidth >= LEAST_TEXT_WIDTH ? (
        <BlockText
          title={event.title}
          details={details}
          color={ink}
          width={textWidth}
          height={height - 4}
          largest={(isRoomy ? 14 : 12) * textScale}
        />
      ) : null}
      {event.reminderMode === 'off' ? <BellOff size={11} color={ink} style={styles.bell} /> : null}
      {overlaps ? <View testID="overlap-marker" style={styles.edge} /> : null}
    </Tappable>
  );
}

export default memo(EventBlock);

const styles = StyleSheet.create({
  block: { position: 'absolute', paddingTop: 2, borderRadius: 6, overflow: 'hidden' },
  selected: { outlineWidth: 3, outlineStyle: 'solid', zIndex: 1 },
  bell: { position: 'absolute', right: 2, bottom: 2 },
  // The white rule and the slanted ends keep the marker distinct on a red block and without colour.
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: EDGE + 1,
    backgroundColor: '#FFFFFF',
    borderStyle: 'solid',
    borderWidth: 0,
    borderColor: 'transparent',
    borderLeftWidth: EDGE,
    borderLeftColor: OVERLAP_RED,
    borderTopWidth: 2 * EDGE,
    borderBottomWidth: 2 * EDGE,
  },
});
