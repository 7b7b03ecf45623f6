import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { lazyModule } from '../../ui/lazyModule';

function WithoutGestures({ load, onLoad, layout, children }) {
  useEffect(() => {
    // If it fails, taps still work, and the next week that is drawn tries again.
    load().then(onLoad, () => {});
  }, [load, onLoad, layout]);
  return (
    <View testID="days-without-gestures" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/** `DayGestures`, once it has loaded. Its libraries are large, so the first week does not wait. */
export default lazyModule(() => import('../../../deferred')).component(
  'DayGestures',
  WithoutGestures,
);
