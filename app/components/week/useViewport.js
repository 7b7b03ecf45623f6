import { clamp } from '@weekly-timetable/core';
import { useMemo, useRef, useState } from 'react';
import { Animated, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/**
 * The part of `contentHeight` that an `Animated.ScrollView` with `scrollProps` shows. `scrollY`
 * follows it on the UI thread, and `viewport.scrollBy` returns how far it could go.
 */
export function useViewport(height, contentHeight) {
  const scroller = useRef(null);
  const top = useRef(0);
  const [scrollY] = useState(() => new Animated.Value(0));
  const listener = useLatestCallback(({ nativeEvent }) => {
    top.current = nativeEvent.contentOffset.y;
  });
  const [onScroll] = useState(() =>
    Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
      useNativeDriver: Platform.OS !== 'web',
      listener,
    }),
  );

  const get = useLatestCallback(() => ({ top: top.current, height }));
  const scrollTo = useLatestCallback((y) => {
    top.current = clamp(y, 0, Math.max(0, contentHeight - height));
    scroller.current?.scrollTo({ y: top.current, animated: false });
  });
  const scrollBy = useLatestCallback((distance) => {
    const before = top.current;
    scrollTo(before + distance);
    return top.current - before;
  });
  const viewport = useMemo(() => ({ get, scrollTo, scrollBy }), [get, scrollTo, scrollBy]);
  return { viewport, scrollY, scrollProps: { ref: scroller, scrollEventThrottle: 16, onScroll } };
}
