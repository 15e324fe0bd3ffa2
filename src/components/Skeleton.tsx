import { type PropsWithChildren, useEffect } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, useTheme } from '../theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps extends PropsWithChildren {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** Pulses the `SkeletonBlock`s inside it and presents them as one progress indicator. */
export function Skeleton({ accessibilityLabel, style, children }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = radius.badge,
}: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.fill }} />;
}
