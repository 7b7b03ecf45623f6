import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MOST_ZOOM = 8;

/** Keeps a picture, centred in its frame and then moved by `x` and `y`, from leaving the frame. */
function confine({ zoom, x, y }, picture, frame) {
  'worklet';
  const scale = Math.min(MOST_ZOOM, Math.max(1, zoom));
  const slackX = Math.max(0, (picture.width * scale - frame.width) / 2);
  const slackY = Math.max(0, (picture.height * scale - frame.height) / 2);
  return {
    zoom: scale,
    x: Math.min(slackX, Math.max(-slackX, x)),
    y: Math.min(slackY, Math.max(-slackY, y)),
  };
}

/** Pinch, drag and tap for a picture in a frame. Points on it are fractions of its size. */
export function usePanZoom(picture, frame, onTap) {
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });
  const glideTo = (next) => view.set(withTiming(confine(next, picture, frame)));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const { zoom, x, y } = view.get();
    const change = Math.min(scaleChange, MOST_ZOOM / zoom);
    const fromX = focalX - frame.width / 2;
    const fromY = focalY - frame.height / 2;
    const next = {
      zoom: zoom * change,
      x: fromX + (x - fromX) * change,
      y: fromY + (y - fromY) * change,
    };
    view.set(confine(next, picture, frame));
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { zoom, x, y } = view.get();
      view.set(confine({ zoom, x: x + changeX, y: y + changeY }, picture, frame));
    });
  const tap = Gesture.Tap()
    .maxDistance(10)
    .runOnJS(true)
    .onStart((touch) => {
      const { zoom, x, y } = view.get();
      onTap(
        0.5 + (touch.x - frame.width / 2 - x) / (picture.width * zoom),
        0.5 + (touch.y - frame.height / 2 - y) / (picture.height * zoom),
      );
    });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, tap),
    style: useAnimatedStyle(() => {
      const { zoom, x, y } = view.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
    }),
    zoomBy(factor) {
      const { zoom, x, y } = view.get();
      const change = Math.min(factor, MOST_ZOOM / zoom);
      glideTo({ zoom: zoom * change, x: x * change, y: y * change });
    },
    /** Centres a box, large enough to read and with its neighbours in sight. */
    show([left, top, width, height]) {
      const fitting = Math.min(
        frame.width / (width * picture.width),
        frame.height / (height * picture.height),
      );
      const zoom = Math.min(MOST_ZOOM, Math.max(view.get().zoom, fitting / 5));
      glideTo({
        zoom,
        x: (0.5 - left - width / 2) * picture.width * zoom,
        y: (0.5 - top - height / 2) * picture.height * zoom,
      });
    },
  };
}
