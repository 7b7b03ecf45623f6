import { layoutDay } from '@weekly-timetable/core';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useTheme } from '../../context/theme';
import EventBlock from './EventBlock';

const BLOCK_GAP = 1.5;

function DayColumn({
  day,
  events,
  width,
  scale,
  selectedIds,
  focusedId,
  onPressSlot,
  onPressEvent,
  ...shared
}) {
  const { colors } = useTheme();
  const pressSlot = ({ nativeEvent }) => {
    // A browser reports a tap as a click, which names the same distance differently.
    const minute = scale.minuteAt(nativeEvent.locationY ?? nativeEvent.offsetY);
    onPressSlot({ day, startMin: minute - (minute % 60) });
  };

  return (
    <View style={[styles.column, { width, borderColor: colors.border }]}>
      {onPressSlot ? (
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`day-slots-${day}`}
          onPress={pressSlot}
          style={({ pressed }) => [
            StyleSheet.absoluteFill,
            pressed && { backgroundColor: colors.primaryTint },
          ]}
        />
      ) : null}
      {layoutDay(events).map(({ id, column, columns, overlaps }, index) => {
        const event = events[index];
        const top = scale.offsetOf(event.startMin);
        return (
          <EventBlock
            key={id}
            event={event}
            overlaps={overlaps}
            selected={selectedIds?.includes(id)}
            takesFocus={id === focusedId}
            top={top + 1}
            height={scale.offsetOf(event.endMin) - top - 1}
            left={(column * width) / columns}
            width={Math.max(1, width / columns - BLOCK_GAP)}
            onPress={onPressEvent}
            {...shared}
          />
        );
      })}
    </View>
  );
}

// Each edit sorts the events into new lists, most of them with the same contents.
const isSame = (before, after) =>
  shallowEqual(before.events, after.events) &&
  shallowEqual({ ...before, events: null }, { ...after, events: null });

export default memo(DayColumn, isSame);

const styles = StyleSheet.create({
  column: { borderLeftWidth: StyleSheet.hairlineWidth },
});
