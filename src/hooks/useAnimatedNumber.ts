import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

/** Returns an animated value that follows `target`. With reduced motion it jumps there. */
export function useAnimatedNumber(
  target: number,
  durationMs: number,
  initialValue = target,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  useEffect(() => {
    let isCurrent = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (!isCurrent) return;
      const duration = isMotionReduced ? 0 : durationMs;
      Animated.timing(value, {
        toValue: target,
        duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    });
    return () => {
      isCurrent = false;
      value.stopAnimation();
    };
  }, [value, target, durationMs]);
  return value;
}
