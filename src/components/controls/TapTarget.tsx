import type { ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TOUCH_TARGET_SIZE } from '@/src/theme';

import { getActivationProps } from './accessibilityActions';
import { playSelectionHaptic } from './haptics';

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.3;
const MAX_TAP_DISTANCE = 16;
const MAX_TAP_DURATION_MS = 10_000;

export interface TapTargetProps extends AccessibilityProps {
  accessibilityLabel: string;
  onPress: () => void;
  /** A worklet, called before `onPress`, for an effect that must not wait for the JS thread. */
  onPressWorklet?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control that is tapped. Unlike a Pressable, it works while keys are held. */
export function TapTarget({
  onPress,
  onPressWorklet,
  isDisabled = false,
  style,
  children,
  ...accessibilityProps
}: TapTargetProps): ReactNode {
  const isPressed = useSharedValue(false);

  function handlePress(): void {
    if (!isDisabled) {
      playSelectionHaptic();
      onPress();
    }
  }

  const gesture = Gesture.Tap()
    .enabled(!isDisabled)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onBegin(() => {
      'worklet';
      isPressed.set(true);
    })
    .onFinalize((_, isTap) => {
      'worklet';
      isPressed.set(false);
      if (isTap) {
        onPressWorklet?.();
        scheduleOnRN(handlePress);
      }
    });

  const restingOpacity = isDisabled ? DISABLED_OPACITY : 1;
  const opacityStyle = useAnimatedStyle(() => {
    'worklet';
    return { opacity: isPressed.get() ? PRESSED_OPACITY : restingOpacity };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        accessibilityRole="button"
        aria-disabled={isDisabled}
        style={[styles.target, style, opacityStyle]}
        {...getActivationProps(handlePress)}
        {...accessibilityProps}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
