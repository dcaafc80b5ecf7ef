import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { useSetting } from '@/src/context/useSetting';
import { colors, spacing } from '@/src/theme';

import { useBendGesture } from './useBendGesture';
import { getAdjustmentProps } from '../controls/accessibilityActions';
import { AppText } from '../controls/AppText';
import { LiveText } from '../controls/LiveText';
import { stripStyles } from '../controls/stripStyles';
import { useLayoutSize } from '../controls/useLayoutSize';

const THUMB_WIDTH = 26;
const TICK_SPACING = 11;
/** On a narrow strip the finger travels further than the thumb, which keeps a bend controllable. */
const MIN_FINGER_TRAVEL = 60;

/** Shows the bend in semitones, or the range while the strip is centered. */
function formatBend(bend: number, rangeSemitones: number): string {
  'worklet';
  const semitones = Math.abs(bend * rangeSemitones);
  if (semitones < 0.05) {
    return `±${rangeSemitones}`;
  }
  return `${bend > 0 ? '+' : '−'}${semitones.toFixed(semitones < 9.95 ? 1 : 0)}`;
}

export function BendStrip(): ReactNode {
  const [rangeSemitones] = useSetting('bendRangeSemis');
  const [{ width }, handleLayout] = useLayoutSize();
  const thumbTravel = Math.max(width - THUMB_WIDTH, 0) / 2;
  const { gesture, bend } = useBendGesture(Math.max(thumbTravel, MIN_FINGER_TRAVEL));

  const bendText = useDerivedValue(() => {
    'worklet';
    return formatBend(bend.get(), rangeSemitones);
  });
  const thumbStyle = useAnimatedStyle(() => {
    'worklet';
    return { transform: [{ translateX: thumbTravel * bend.get() }] };
  });
  const fillStyle = useAnimatedStyle(() => {
    'worklet';
    return {
      transform: [{ translateX: (thumbTravel * bend.get()) / 2 }, { scaleX: Math.abs(bend.get()) }],
    };
  });

  // A screen reader cannot hold the strip, so its bend stays until it is reset.
  const accessibilityProps = getAdjustmentProps({
    label: 'Pitch bend',
    valueText: `Up to ${rangeSemitones} semitones`,
    onStep: (direction) => bend.set(clamp(bend.get() + direction / rangeSemitones, -1, 1)),
    onReset: () => bend.set(0),
  });

  const tickCount = 2 * Math.floor(width / 2 / TICK_SPACING) + 1;
  return (
    <GestureDetector gesture={gesture}>
      <View style={stripStyles.strip} {...accessibilityProps}>
        <AppText style={stripStyles.label} variant="label">
          Bend
        </AppText>
        <View onLayout={handleLayout} style={styles.track}>
          <View style={styles.ticks}>
            {Array.from({ length: tickCount }, (_, index) => (
              <View key={index} style={styles.tick} />
            ))}
          </View>
          <Animated.View style={[styles.fill, { width: thumbTravel }, fillStyle]} />
          <Animated.View style={[styles.thumb, thumbStyle]}>
            <View style={styles.thumbMark} />
          </Animated.View>
        </View>
        <LiveText characterCount={4} style={styles.value} text={bendText} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, alignItems: 'center', justifyContent: 'center', marginLeft: spacing.sm },
  ticks: { position: 'absolute', flexDirection: 'row', gap: TICK_SPACING - 1 },
  tick: { width: 1, height: 8, backgroundColor: colors.tick },
  fill: { position: 'absolute', height: 2, backgroundColor: colors.accent },
  thumb: {
    width: THUMB_WIDTH,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.track,
  },
  thumbMark: { width: 2, height: 18, borderRadius: 1, backgroundColor: colors.accent },
  value: { marginRight: spacing.xs, color: colors.textSecondary },
});
