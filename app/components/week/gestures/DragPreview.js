import { blockColors } from '@weekly-timetable/core';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../../context/theme';
import { formatTimes } from '../../../util/time/format';

const LABEL = { width: 150, height: 26 };

/** The dragged block where it would land, with its times above it, clear of the finger. */
export default function DragPreview({ target, layout: { columns } }) {
  const { colors, isDark } = useTheme();
  const [shown, setShown] = useState(null);
  // Only the words wait for the JavaScript thread.
  useAnimatedReaction(
    () => target.get() && `${target.get().startMin} ${target.get().endMin}`,
    (times, before) => {
      if (times !== before) scheduleOnRN(setShown, target.get());
    },
  );
  const frame = useAnimatedStyle(() => {
    const { top = 0, left = 0, width = 0, height = 0 } = target.get() ?? {};
    return { top, left, width, height };
  });
  const gridWidth = columns.at(-1).left + columns.at(-1).width;
  const labelPlace = useAnimatedStyle(() => {
    const { top = 0, left = 0, width = 0, height = 0 } = target.get() ?? {};
    const centred = left + (width - LABEL.width) / 2;
    return {
      top: top >= LABEL.height ? top - LABEL.height : top + height,
      left: Math.max(0, Math.min(gridWidth - LABEL.width, centred)),
    };
  });

  const held = shown?.grab.block;
  const occurrence = held && columns[held.column]?.occurrences.get(held.name);
  if (!occurrence) return null;
  const { fill, ink } = blockColors(occurrence.color, isDark);
  const { top, left, width, height } = held;
  return (
    <View aria-hidden testID="drag-preview" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View
        style={[styles.left, { top, left, width, height, backgroundColor: colors.background }]}
      />
      <Animated.View
        style={[styles.block, { backgroundColor: fill, borderColor: colors.onBackground }, frame]}
      >
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.title, { color: ink }]}>
          {occurrence.title}
        </Text>
        <View style={[styles.handle, { backgroundColor: ink }]} />
      </Animated.View>
      <Animated.View style={[styles.label, labelPlace]}>
        <Text
          allowFontScaling={false}
          style={[styles.times, { color: colors.onInverse, backgroundColor: colors.inverse }]}
        >
          {formatTimes(shown)}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  left: { position: 'absolute', opacity: 0.65 },
  block: { position: 'absolute', padding: 2, borderRadius: 6, borderWidth: 2, overflow: 'hidden' },
  title: { fontSize: 11, fontWeight: '600' },
  handle: {
    position: 'absolute',
    bottom: 3,
    alignSelf: 'center',
    width: 18,
    height: 3,
    borderRadius: 2,
  },
  label: { position: 'absolute', ...LABEL, alignItems: 'center', justifyContent: 'center' },
  times: {
    fontSize: 12,
    fontWeight: '700',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 6,
    overflow: 'hidden',
  },
});
