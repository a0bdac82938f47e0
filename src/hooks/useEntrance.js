import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

/** An animated value that goes from 0 to 1 on mounting, and jumps there if motion is reduced. */
export function useEntrance(duration = 1000) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    AccessibilityInfo.isReduceMotionEnabled().then((reduced) => (reduced ? progress.setValue(1) : animation.start()));
    return () => animation.stop();
  }, [progress, duration]);
  return progress;
}
