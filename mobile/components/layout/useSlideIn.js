import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useAppTheme } from '../../src/theme';

const SLIDE_DURATION_MS = 260;

/** Returns an `Animated.View` style that moves from `offsetY` to its position on mount. */
export const useSlideIn = offsetY => {
  const { isMotionReduced } = useAppTheme();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : offsetY));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return { transform: [{ translateY }] };
};
