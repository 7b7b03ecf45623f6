import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/** Slides its children down a block by up to `travel`, as the block's `top` scrolls off the screen. */
export default function KeptInView({ scrollY, top, travel, children }) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(travel, Math.max(0, scrollY.get() - top)) }],
  }));
  return <Animated.View style={slide}>{children}</Animated.View>;
}
