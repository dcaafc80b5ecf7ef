import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, spacing } from '@/src/theme';

import { AppText } from '../controls/AppText';
import { LiveText } from '../controls/LiveText';
import { stripStyles } from '../controls/stripStyles';
import { useLayoutSize } from '../controls/useLayoutSize';
import { useParameterControl } from '../controls/useParameterControl';

const LABEL = 'Blow intensity';
const MIN_WIDTH_FOR_FULL_LABEL = 220;

/** The blow intensity slider, as a bar that fills. */
export function BlowBar(): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  const { position, valueText, gesture, trackGesture, accessibilityProps } = useParameterControl({
    name: 'blowIntensity',
    label: LABEL,
    travel: Math.max(width, 1),
  });
  const fillStyle = useAnimatedStyle(() => {
    'worklet';
    return { transform: [{ translateX: (position.get() - 1) * width }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(gesture, trackGesture)}>
      <View onLayout={handleLayout} style={[stripStyles.strip, styles.bar]} {...accessibilityProps}>
        <Animated.View style={[styles.fill, fillStyle]}>
          <LinearGradient
            colors={[colors.breathFillStart, colors.breathFillEnd]}
            end={{ x: 1, y: 0 }}
            start={{ x: 0, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <AppText style={stripStyles.label} variant="label">
          {width < MIN_WIDTH_FOR_FULL_LABEL ? 'Blow' : LABEL}
        </AppText>
        <LiveText characterCount={4} style={styles.value} text={valueText} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between' },
  fill: { position: 'absolute', inset: 0, borderBottomWidth: 3, borderColor: colors.breath },
  value: { marginRight: spacing.xs, color: colors.breath },
});
