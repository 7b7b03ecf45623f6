import { memo, useCallback } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/theme';
import { shielded } from '../ui/TapShield';
import EventBlock from './EventBlock';
import { sameProps } from './sameProps';

function DayColumn({ day, left, width, blocks, scrollY, repeats, t, onPressSlot, onPressBlock }) {
  const theme = useTheme();
  const { colors } = theme;
  const pressBlock = useCallback((name) => onPressBlock(day, name), [day, onPressBlock]);
  // A browser reports a tap as a click, which names the same distance differently.
  const pressSlot = ({ nativeEvent }) =>
    onPressSlot(day, nativeEvent.locationY ?? nativeEvent.offsetY);

  return (
    <View style={[styles.column, { left, width }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`day-slots-${day}`}
        disabled={!onPressSlot}
        onPress={shielded(pressSlot, repeats)}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          styles.slots,
          { borderColor: colors.border },
          pressed && { backgroundColor: colors.primaryTint },
        ]}
      />
      {blocks.map((block, index) => (
        <EventBlock
          // By place, so that another week or timetable takes over these views.
          key={index}
          block={block}
          theme={theme}
          scrollY={scrollY}
          repeats={repeats}
          t={t}
          onPress={onPressBlock && pressBlock}
        />
      ))}
    </View>
  );
}

export default memo(DayColumn, sameProps('blocks'));

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0 },
  slots: { borderLeftWidth: StyleSheet.hairlineWidth },
});
