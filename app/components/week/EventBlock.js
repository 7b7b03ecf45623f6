import { OVERLAP_EDGE, blockColors } from '@weekly-timetable/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayAndTimes } from '../../util/time/format';
import Tappable from '../ui/Tappable';
import BlockText from './BlockText';
import KeptInView from './KeptInView';
import { sameProps } from './sameProps';

const OVERLAP_RED = '#D50000';
const LONG_BLOCK = 140;

const describe = (block, t) =>
  [
    block.title,
    formatDayAndTimes(block, 'long'),
    block.startsEarlier && t('week.continued'),
    block.location,
    block.teacher,
    block.cancelled ? t('week.cancelled') : block.changed && t('week.changed'),
    block.overlaps && t('week.overlaps'),
    block.reminderMode === 'off' && t('week.reminderOff'),
  ]
    .filter(Boolean)
    .join(', ');

/** Draws a `Block` of the layout. `t` and `theme` are handed down, to save two hooks in each. */
function EventBlock({ block, scrollY, repeats, t, theme: { colors, isDark }, onPress }) {
  const { top, left, width, height, inset, insetTop, cancelled, selected, viewRef } = block;
  const paint = blockColors(block.color, isDark);
  const { fill, ink } = cancelled ? { fill: colors.background, ink: colors.muted } : paint;
  const paddingRight = inset - (block.overlaps ? OVERLAP_EDGE : 0);
  const words = block.titleText ? <BlockText block={block} color={ink} /> : null;
  const Box = onPress ? Tappable : View;
  const outline = cancelled ? paint.fill : block.changed && ink;

  return (
    <Box
      ref={viewRef}
      aria-label={describe(block, t)}
      testID="event-block"
      {...(onPress
        ? { repeats, onPress: () => onPress(block.name) }
        : { role: 'img', accessible: true })}
      style={[
        styles.block,
        {
          top,
          left,
          width,
          height,
          paddingTop: insetTop,
          paddingLeft: inset,
          paddingRight,
          backgroundColor: fill,
        },
        (block.note || block.overlaps) && styles.clipped,
        block.startsEarlier && styles.openTop,
        block.endsLater && styles.openBottom,
        selected && [styles.selected, { outlineColor: colors.onBackground }],
      ]}
    >
      {scrollY && block.spareLines > 0 && height >= LONG_BLOCK ? (
        <KeptInView scrollY={scrollY} top={top} travel={block.spareLines * block.lineHeight}>
          {words}
        </KeptInView>
      ) : (
        words
      )}
      {outline ? (
        <View
          testID={cancelled ? 'cancelled-marker' : 'changed-marker'}
          style={[styles.outline, !cancelled && styles.dashed, { borderColor: outline }]}
        />
      ) : null}
      {block.note ? (
        <View testID="note-marker" style={[styles.note, { borderBottomColor: ink }]} />
      ) : null}
      {block.reminderMode === 'off' && block.spareLines > 0 ? (
        <BellOff size={10} color={ink} style={[styles.bell, { left: inset }]} />
      ) : null}
      {block.overlaps ? <View testID="overlap-marker" style={styles.edge} /> : null}
    </Box>
  );
}

export default memo(EventBlock, sameProps('block'));

const RADIUS = 6;

const styles = StyleSheet.create({
  block: { position: 'absolute', borderRadius: RADIUS },
  // Clipping to round corners is slow to draw, so only a block with a mark in one has it.
  clipped: { overflow: 'hidden' },
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  selected: { outlineWidth: 3, outlineStyle: 'solid', zIndex: 1 },
  outline: { position: 'absolute', inset: 0, borderRadius: RADIUS, borderWidth: 1.5 },
  dashed: { borderStyle: 'dashed' },
  bell: { position: 'absolute', bottom: 3, opacity: 0.7 },
  // A folded corner.
  note: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderLeftWidth: 9,
    borderBottomWidth: 9,
    borderLeftColor: 'transparent',
    opacity: 0.6,
  },
  // The white rule and the slanted ends keep the marker distinct on a red block and without colour.
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: OVERLAP_EDGE,
    backgroundColor: '#FFFFFF',
    borderColor: 'transparent',
    borderLeftWidth: OVERLAP_EDGE - 1,
    borderLeftColor: OVERLAP_RED,
    borderTopWidth: 2 * OVERLAP_EDGE,
    borderBottomWidth: 2 * OVERLAP_EDGE,
  },
});
