import { Group, LinearGradient, rect, RoundedRect, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { VoiceState } from '@/modules/flute-engine/src/types';
import { colors, radii } from '@/src/theme';

import { type BoreLayerProps, getColumnEndX, TUBE_TOP } from './boreGeometry';
import { ToneHole } from './ToneHole';

/** As shares of the tube's length. */
const HOLE_POSITIONS = [0.4, 0.485, 0.57, 0.655, 0.74, 0.825, 0.91];

/** The body of the flute. The holes along the air column are closed. */
export function Tube({ size, snapshot }: BoreLayerProps): ReactNode {
  const { width, height } = size;
  const outline = {
    rect: rect(0.5, TUBE_TOP, width - 1, height - TUBE_TOP - 0.5),
    rx: radii.control,
    ry: radii.control,
  };
  const columnEndX = useDerivedValue(() => {
    'worklet';
    const { voiceState, frequencyHz } = snapshot.get();
    return voiceState === VoiceState.Idle ? 0 : getColumnEndX(size, frequencyHz);
  });

  return (
    <Group>
      <RoundedRect rect={outline}>
        <LinearGradient
          colors={[colors.control, colors.chrome, colors.chrome, colors.surface]}
          end={vec(0, height)}
          start={vec(0, TUBE_TOP)}
        />
      </RoundedRect>
      <RoundedRect color={colors.track} rect={outline} strokeWidth={1} style="stroke" />
      {HOLE_POSITIONS.map((position) => (
        <ToneHole key={position} centerX={position * width} columnEndX={columnEndX} />
      ))}
    </Group>
  );
}
