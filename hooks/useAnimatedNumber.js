import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns an Animated.Value that springs to target, or jumps there under Reduce Motion. */
function useSpring(initialValue, target, useNativeDriver) {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? target : initialValue));

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(target);
      return undefined;
    }
    const animation = Animated.spring(value, {
      toValue: target,
      overshootClamping: true,
      isInteraction: false,
      useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, target, useNativeDriver, value]);

  return value;
}

/** Returns the style of an Animated.View that fades in and rises by distance when it mounts. */
export function useEntryAnimation(distance) {
  const progress = useSpring(0, 1, true);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return { opacity: progress, transform: [{ translateY }] };
}

/** Follows changes of percent smoothly. Mounting does not animate, which keeps scrolling cheap. */
export function useAnimatedPercent(percent) {
  const value = useSpring(percent, percent, false);
  const [currentPercent, setCurrentPercent] = useState(percent);

  useEffect(() => {
    const listenerId = value.addListener((update) => setCurrentPercent(update.value));
    return () => value.removeListener(listenerId);
  }, [value]);

  return currentPercent;
}
