import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { useServices } from '@/src/context/ServicesContext';
import { useTouchRelease } from '@/src/context/useTouchRelease';

/** Critically damped, so the pitch never swings past the note. */
const RETURN_SPRING = { duration: 100, dampingRatio: 1, overshootClamping: true };

interface BendGesture {
  gesture: PanGesture;
  /** From -1 to 1. The engine follows it. */
  bend: SharedValue<number>;
}

/** Bends relative to the touch-down point, fully at `travel` to each side, and springs back. */
export function useBendGesture(travel: number): BendGesture {
  const { setBend } = useServices().audioEngine;
  const bend = useSharedValue(0);
  const touchDownX = useSharedValue<number | undefined>(undefined);

  useAnimatedReaction(
    () => {
      'worklet';
      return bend.get();
    },
    (currentBend) => {
      'worklet';
      setBend(currentBend);
    },
  );

  useTouchRelease(() => {
    'worklet';
    touchDownX.set(undefined);
    bend.set(0);
    // The reaction above is gone if the strip was unmounted.
    setBend(0);
  });

  const gesture = Gesture.Pan()
    .withTestId('bend')
    .minDistance(0)
    .onBegin(({ absoluteX }) => {
      'worklet';
      touchDownX.set(absoluteX);
    })
    .onUpdate(({ absoluteX }) => {
      'worklet';
      const originX = touchDownX.get();
      if (originX !== undefined) {
        bend.set(clamp((absoluteX - originX) / travel, -1, 1));
      }
    })
    .onFinalize(() => {
      'worklet';
      bend.set(withSpring(0, RETURN_SPRING));
    });

  return { gesture, bend };
}
