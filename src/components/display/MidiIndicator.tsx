import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { colors, spacing, TRANSITION_MS } from '@/src/theme';

import { AppText } from '../controls/AppText';

const LAMP_SIZE = 8;
const HOLD_MS = 120;

interface MidiIndicatorProps extends SnapshotProps {
  label?: string;
}

/** A lamp that lights on each incoming MIDI message. */
export function MidiIndicator({ snapshot, label = 'MIDI' }: MidiIndicatorProps): ReactNode {
  const brightness = useSharedValue(0);
  useAnimatedReaction(
    () => {
      'worklet';
      return snapshot.get().midiMessageCount;
    },
    (count, previousCount) => {
      'worklet';
      if (previousCount !== null && count !== previousCount) {
        brightness.set(1);
        // Reduce Motion drops the fade. Without the delay too, the lamp would never be seen.
        brightness.set(
          withDelay(
            HOLD_MS,
            withTiming(0, { duration: TRANSITION_MS, reduceMotion: ReduceMotion.System }),
            ReduceMotion.Never,
          ),
        );
      }
    },
  );
  const lightStyle = useAnimatedStyle(() => {
    'worklet';
    return { opacity: brightness.get() };
  });

  return (
    <View
      accessibilityLabel="MIDI activity light"
      accessibilityRole="image"
      accessible
      style={styles.indicator}
    >
      <View style={styles.lamp}>
        <Animated.View style={[styles.lamp, styles.light, lightStyle]} testID="midi-activity" />
      </View>
      <AppText variant="label">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  lamp: {
    width: LAMP_SIZE,
    height: LAMP_SIZE,
    borderRadius: LAMP_SIZE / 2,
    backgroundColor: colors.tick,
  },
  light: { backgroundColor: colors.success, boxShadow: `0 0 8px ${colors.success}` },
});
