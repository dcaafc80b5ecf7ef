import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { colors, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';

import { AppText } from '../controls/AppText';
import { LiveText } from '../controls/LiveText';
import { useLayoutSize } from '../controls/useLayoutSize';

const SEGMENT_WIDTH = 6;
const SEGMENT_PITCH = 8;
const SEGMENT_HEIGHT = 14;

function Segments({ count, color }: { count: number; color: string }): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <View
      key={index}
      style={[styles.segment, { left: index * SEGMENT_PITCH, backgroundColor: color }]}
    />
  ));
}

/** Shows the breath of the held note, or of the controller when no note is held, from 0 to 127. */
export function BreathMeter({ snapshot }: SnapshotProps): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  const segmentCount = Math.floor(width / SEGMENT_PITCH);

  const level = useDerivedValue(() => {
    'worklet';
    const { heldNotes, breath, controllerBreath } = snapshot.get();
    return heldNotes.length > 0 ? breath : controllerBreath;
  });
  const levelText = useDerivedValue(() => {
    'worklet';
    return `${Math.round(127 * level.get())}`;
  });
  const litStyle = useAnimatedStyle(() => {
    'worklet';
    return { width: Math.ceil(level.get() * segmentCount) * SEGMENT_PITCH };
  });

  return (
    <View style={styles.meter}>
      <AppText aria-hidden variant="label">
        Breath
      </AppText>
      <View onLayout={handleLayout} style={styles.segments}>
        <Segments color={colors.track} count={segmentCount} />
        <Animated.View style={[styles.litSegments, litStyle]}>
          <Segments color={colors.breath} count={segmentCount} />
        </Animated.View>
      </View>
      <LiveText
        accessibilityLabel="Breath level"
        characterCount={3}
        style={styles.value}
        text={levelText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
  segments: { flex: 1, height: SEGMENT_HEIGHT },
  litSegments: { position: 'absolute', height: SEGMENT_HEIGHT, overflow: 'hidden' },
  segment: { position: 'absolute', width: SEGMENT_WIDTH, height: SEGMENT_HEIGHT, borderRadius: 2 },
  value: { color: colors.breath },
});
