import { onePerCell } from '@weekly-timetable/core';
import Plus from 'lucide-react-native/icons/plus';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { PALETTES } from '../../../context/palettes';
import { TOUCH_SIZE, useTheme } from '../../../context/theme';
import IconButton from '../../ui/IconButton';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { STATE_TONES } from '../wording';

const MOST_ZOOM = 8;
// As a share of the frame. A long screenshot is panned, since whole it would be a sliver.
const LEAST_WIDTH = 1 / 4;
// A box is shown at a fifth of the frame or more, so that its neighbours stay in sight.
const BOXES_IN_VIEW = 5;

const PLUS_SIZE = 10;
// Blue, unlike the green, amber and red of the rows' states.
const UNUSED_INK = '#1558D6';

const BORDERS = {
  ready: 'solid',
  check: 'dashed',
  fix: 'solid',
  waiting: 'solid',
  skipped: 'dotted',
};

const contains = ([left, top, width, height], x, y) =>
  x >= left && x <= left + width && y >= top && y <= top + height;

/** One photo, with a box round each of `entries`, and an outline with a plus round `unused` text. */
export default function ZoomablePhoto({ photo, entries, unused, markedIds, onPick, onAddUnused }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [{ width, height }, onLayout] = useLayoutSize();
  const fit =
    Math.min(width, Math.max((height * photo.width) / photo.height, width * LEAST_WIDTH)) /
    photo.width;
  const picture = { width: photo.width * fit, height: photo.height * fit };
  const [drawn, onDrawn] = useLayoutSize();
  const zoomer = useRef(null);
  const zoomBy = (factor) => zoomer.current.zoom(zoomer.current.getState().scale * factor);
  // The library's own tap waits half a second in case a second one follows.
  const tap = Gesture.Tap()
    .maxDistance(10)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const isAt = (box) => contains(box, x / picture.width, y / picture.height);
      // Unused text may share its cell with a lesson, so its own words come first.
      const ownWords = unused.find(({ reading }) => isAt(reading.textBox ?? reading.box));
      const tapped = entries.find(({ row }) => isAt(row.reading.box));
      const spare = ownWords ?? (!tapped && unused.find(({ reading }) => isAt(reading.box)));
      if (spare) onAddUnused([spare]);
      else if (tapped) onPick(tapped.row.id);
    });

  const reveal = useEffectEvent((id) => {
    const box = entries.find(({ row }) => row.id === id)?.row.reading.box;
    if (!box) return;
    const [left, top, w, h] = box;
    const filling = Math.min(width / (w * picture.width), height / (h * picture.height));
    const scale = Math.max(zoomer.current.getState().scale, filling / BOXES_IN_VIEW);
    zoomer.current.zoom(scale, {
      x: (left + w / 2) * picture.width,
      y: (top + h / 2) * picture.height,
    });
  });
  // The library aims by the size that it last measured, so a new size needs a new aim.
  useEffect(() => {
    if (markedIds.length === 1) reveal(markedIds[0]);
  }, [markedIds, drawn.width]);

  const placeOf = ([x, y, w, h]) => ({
    left: x * picture.width,
    top: y * picture.height,
    width: w * picture.width,
    height: h * picture.height,
  });
  const outlineOf = ({ reading }) => (
    <View
      key={reading.key}
      testID="unused-box"
      style={[styles.box, styles.unused, placeOf(reading.textBox ?? reading.box)]}
    >
      <View style={styles.plus}>
        <Plus size={PLUS_SIZE} color="white" strokeWidth={4} />
      </View>
    </View>
  );

  const rankOf = ({ row, state }) => 2 * markedIds.includes(row.id) + (state !== 'skipped');
  function boxOf({ row, state }) {
    const isMarked = markedIds.includes(row.id);
    // Photos are mostly of white paper, whatever the app's theme.
    const ink = PALETTES.light[STATE_TONES[state]];
    const look = {
      ...placeOf(row.reading.box),
      borderColor: ink,
      borderStyle: BORDERS[state],
      backgroundColor: state === 'fix' || state === 'check' ? `${ink}33` : undefined,
    };
    return (
      <View
        key={row.id}
        testID={isMarked ? 'marked-box' : 'photo-box'}
        style={[styles.box, look, isMarked && styles.marked]}
      />
    );
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }]}>
      <View
        accessible
        role="img"
        aria-label={t('draft.photo.label')}
        onLayout={onLayout}
        style={styles.stage}
      >
        <ResumableZoom ref={zoomer} maxScale={MOST_ZOOM} tapsEnabled={false} extendGestures>
          <GestureDetector gesture={tap}>
            <View collapsable={false} onLayout={onDrawn} style={picture}>
              <View style={styles.picture}>
                <Image source={{ uri: photo.uri }} resizeMethod="scale" style={picture} />
                {onePerCell(
                  [...entries].sort((a, b) => rankOf(b) - rankOf(a)),
                  ({ row }) => row,
                ).map(boxOf)}
                {unused.map(outlineOf)}
              </View>
            </View>
          </GestureDetector>
        </ResumableZoom>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon={ZoomIn}
          label={t('draft.photo.zoomIn')}
          onPress={() => zoomBy(2)}
          repeats
          size={20}
        />
        <IconButton
          icon={ZoomOut}
          label={t('draft.photo.zoomOut')}
          onPress={() => zoomBy(0.5)}
          repeats
          size={20}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // It stops short of the buttons, so that they never cover a lesson.
  stage: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: TOUCH_SIZE,
    overflow: 'hidden',
  },
  picture: { pointerEvents: 'none', backgroundColor: 'white' },
  box: { position: 'absolute', borderWidth: 1, borderRadius: 2 },
  unused: { borderWidth: 1.5, borderColor: UNUSED_INK, backgroundColor: `${UNUSED_INK}22` },
  plus: {
    position: 'absolute',
    top: -PLUS_SIZE / 2,
    left: -PLUS_SIZE / 2,
    borderRadius: PLUS_SIZE,
    backgroundColor: UNUSED_INK,
  },
  marked: {
    zIndex: 1,
    borderColor: '#FFFFFF',
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: '#000000',
  },
  buttons: { position: 'absolute', right: 0, bottom: 0 },
});
