import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '@/src/theme';

import type { Finger } from './fingerTracking';

const RING_SIZE = 36;

interface FingerRingProps {
  fingers: SharedValue<Finger[]>;
}

/** Follows the finger that sounds. */
export function FingerRing({ fingers }: FingerRingProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    'worklet';
    const finger = fingers.get().at(-1);
    return {
      opacity: finger ? 1 : 0,
      transform: [{ translateX: finger?.x ?? 0 }, { translateY: finger?.y ?? 0 }],
    };
  });
  return <Animated.View style={[styles.ring, positionStyle]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    left: -RING_SIZE / 2,
    top: -RING_SIZE / 2,
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.fingerRing,
    backgroundColor: colors.fingerRingFill,
    boxShadow: `0 0 6px ${colors.keyShadow}`,
    pointerEvents: 'none',
  },
});
