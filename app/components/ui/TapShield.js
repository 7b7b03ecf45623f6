import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

// A double tap's two touches come up to 300 ms and a fingertip apart.
const SHIELD_MS = 400;
const REACH = 24;

let lastTap = null;
const listeners = new Set();

function setLastTap(tap) {
  lastTap = tap;
  for (const listener of listeners) listener();
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Wraps an `onPress` so that a second tap on the same spot cannot land on whatever the first one
 * put there. With `repeats`, the control stays in place and is meant to be tapped again at once.
 */
export const shielded = (onPress, repeats) => (event) => {
  // A keyboard or a screen reader presses no spot.
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x || y) {
    // A busy phone can take the second tap before it has drawn the shield.
    if (lastTap && Math.hypot(x - lastTap.x, y - lastTap.y) < REACH) return;
    if (!repeats) setLastTap({ x, y });
  }
  onPress?.(event);
};

/** Briefly covers the spot that was last tapped. The app's root and each Modal end with one. */
export default function TapShield() {
  const tap = useSyncExternalStore(subscribe, () => lastTap);
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => setLastTap(null), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  if (!tap) return null;
  return (
    <View
      collapsable={false}
      style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
