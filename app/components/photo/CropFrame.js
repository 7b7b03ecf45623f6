import { dragCrop } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, useTheme } from '../../context/theme';
import CropHandle from './CropHandle';

const SIDES = ['top', 'left', 'right', 'bottom'];
const CORNERS = ['top', 'bottom'].flatMap((row) => ['left', 'right'].map((side) => [row, side]));

const NUDGE = 0.05;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = {
  increment: 1,
  ArrowRight: 1,
  ArrowDown: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowUp: -1,
};

/** Dims what is left out, and puts a handle on each side and corner of what is kept. */
export default function CropFrame({ crop, size, locked, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inset = {
    left: crop.left * size.width,
    top: crop.top * size.height,
    right: (1 - crop.right) * size.width,
    bottom: (1 - crop.bottom) * size.height,
  };
  const shade = {
    borderColor: colors.backdrop,
    borderLeftWidth: inset.left,
    borderTopWidth: inset.top,
    borderRightWidth: inset.right,
    borderBottomWidth: inset.bottom,
  };
  const handle = { crop, size, onChange };
  const grip = [styles.grip, { backgroundColor: colors.primary, borderColor: colors.onPrimary }];

  function placeOn(edges) {
    const along = (low, high) =>
      crop[edges.find((edge) => edge === low || edge === high)] ?? (crop[low] + crop[high]) / 2;
    return { left: along('left', 'right') * size.width, top: along('top', 'bottom') * size.height };
  }

  // Dragging is not the only way: a side is also a slider, for screen readers and arrow keys.
  function asSlider(side) {
    function nudge(command) {
      const step = NUDGE * (STEPS[command] ?? 0);
      onChange(dragCrop(crop, [side], { x: step, y: step }));
    }
    return {
      accessible: true,
      tabIndex: 0,
      // iOS gives `role: 'slider'` no trait, so VoiceOver could not move it.
      accessibilityRole: 'adjustable',
      'aria-label': t(`photo.edges.${side}`),
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': Math.round(crop[side] * 100),
      accessibilityActions: ACTIONS,
      onAccessibilityAction: ({ nativeEvent }) => nudge(nativeEvent.actionName),
      onKeyDown: ({ nativeEvent }) => nudge(nativeEvent.key),
    };
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.picture}>
        <View style={[StyleSheet.absoluteFill, shade]} />
        {locked ? null : (
          <CropHandle
            edges={SIDES}
            style={[styles.kept, inset, { borderColor: colors.primary }]}
            {...handle}
          />
        )}
      </View>
      {(locked ? [] : [...SIDES.map((side) => [side]), ...CORNERS]).map((edges) => (
        <CropHandle
          key={edges.join()}
          edges={edges}
          style={[styles.handle, placeOn(edges)]}
          {...handle}
          {...(edges.length === 1 && asSlider(edges[0]))}
        >
          <View style={[grip, edges.length === 1 && styles.sideGrip]} />
        </CropHandle>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The frame is half a handle larger all round, as Android ignores touches outside a parent.
  picture: { flex: 1, margin: TOUCH_SIZE / 2 },
  kept: { position: 'absolute', borderWidth: 2 },
  handle: {
    position: 'absolute',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 22, height: 22, borderRadius: 11, borderWidth: 2 },
  sideGrip: { width: 16, height: 16 },
});
