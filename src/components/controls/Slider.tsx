import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type Parameter, PARAMETERS, type SliderParameterName } from '@/src/settings/parameters';
import { convertValueToPosition, formatValue } from '@/src/settings/parameterScale';
import { colors, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { LiveText } from './LiveText';
import { useLayoutSize } from './useLayoutSize';
import { useParameterControl } from './useParameterControl';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 4;
const DRAGGED_THUMB_SCALE = 1.2;

export interface SliderProps {
  name: SliderParameterName;
  label: string;
  caption?: string;
  /** Marks a parameter of the air, which has its own color. */
  isBreath?: boolean;
  /** Grays the slider while its effect is switched off. It can still be set. */
  isBypassed?: boolean;
  hasLongPressReset?: boolean;
}

export function Slider({
  name,
  label,
  caption,
  isBreath,
  isBypassed,
  hasLongPressReset,
}: SliderProps): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  const travel = Math.max(width - THUMB_SIZE, 1);
  const { position, valueText, isDragging, gesture, trackGesture, accessibilityProps } =
    useParameterControl({
      name,
      label,
      travel,
      trackStartX: THUMB_SIZE / 2,
      hasLongPressReset,
    });

  const parameter: Parameter = PARAMETERS[name];
  const activeColor = isBreath ? colors.breath : colors.accent;
  const color = isBypassed ? colors.textMuted : activeColor;
  const defaultX =
    THUMB_SIZE / 2 + travel * convertValueToPosition(parameter, parameter.defaultValue);
  const fillOriginX = parameter.min < 0 ? width / 2 : 0;

  const fillStyle = useAnimatedStyle(() => {
    'worklet';
    const thumbX = THUMB_SIZE / 2 + travel * position.get();
    return { left: Math.min(fillOriginX, thumbX), width: Math.abs(thumbX - fillOriginX) };
  });
  const thumbStyle = useAnimatedStyle(() => {
    'worklet';
    return {
      transform: [
        { translateX: travel * position.get() },
        { scale: isDragging.get() ? DRAGGED_THUMB_SCALE : 1 },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessibilityHint={caption} style={styles.slider} {...accessibilityProps}>
        <View style={styles.header}>
          <AppText style={styles.label} variant="row">
            {label}
          </AppText>
          <LiveText
            characterCount={formatValue(parameter, parameter.max).length}
            style={{ color }}
            text={valueText}
          />
        </View>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
        <GestureDetector gesture={trackGesture} touchAction="pan-y">
          <View onLayout={handleLayout} style={styles.trackArea}>
            <View style={styles.track} />
            <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
            <View style={[styles.defaultTick, { left: defaultX - 1 }]} />
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        </GestureDetector>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  trackArea: { height: 36, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, backgroundColor: colors.track },
  fill: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  defaultTick: {
    position: 'absolute',
    width: 2,
    height: 14,
    borderRadius: 1,
    backgroundColor: colors.textMuted,
  },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.textPrimary,
  },
});
