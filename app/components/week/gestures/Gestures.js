import { startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { afterLaunch } from '../../../util/launch';
import { lazy, loadDeferred } from '../../ui/lazy';

const LONGEST_TAP_MS = 400;

/** The days are mounted again inside their gestures, so that waits for a tap to end. */
function WithoutGestures({ onLoad, layout, children }) {
  const [touches, setTouches] = useState(0);
  useEffect(() => {
    let isWanted = true;
    const swap = (module) => isWanted && startTransition(() => onLoad(module));
    // If it fails, taps still work, and the next touch or week tries again.
    const loadAndSwap = () => isWanted && loadDeferred().then(swap, () => {});
    if (touches) setTimeout(loadAndSwap, LONGEST_TAP_MS);
    else afterLaunch(loadAndSwap);
    return () => void (isWanted = false);
  }, [onLoad, layout, touches]);

  function noteTouch() {
    // This withdraws a swap that React has begun.
    onLoad(undefined);
    setTouches(touches + 1);
    return false;
  }
  return (
    <View
      testID="days-without-gestures"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponderCapture={noteTouch}
    >
      {children}
    </View>
  );
}

/** `DayGestures`, once it has loaded. Its libraries are large, so the first week does not wait. */
export default lazy('DayGestures', WithoutGestures);
