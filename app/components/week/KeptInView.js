import { Animated } from 'react-native';

/** Slides its children down a block by up to `travel`, as the block's `top` scrolls off the screen. */
export default function KeptInView({ scrollY, top, travel, children }) {
  const translateY = scrollY.interpolate({
    inputRange: [top, top + travel],
    outputRange: [0, travel],
    extrapolate: 'clamp',
  });
  return <Animated.View style={{ transform: [{ translateY }] }}>{children}</Animated.View>;
}
