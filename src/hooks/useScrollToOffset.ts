import { useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../constants/layout';

/** Returns a `Screen`'s `scrollViewRef`, and a function that brings `offsetY` to its top. */
export function useScrollToOffset() {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToOffset(offsetY: number) {
    scrollViewRef.current?.scrollTo({ y: offsetY - SPACING.small, animated: !isMotionReduced });
  }

  return { scrollViewRef, scrollToOffset };
}
