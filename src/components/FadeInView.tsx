import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FADE_DURATION_MS = 180;

/** Fades in on mount. Reanimated skips the animation when the system reduces motion. */
export function FadeInView({ style, ...viewProps }: ViewProps) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
  }, [opacity]);

  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}
