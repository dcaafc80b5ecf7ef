import { Group, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { colors } from '@/src/theme';

import { type BoreLayerProps, getEmbouchureX, getHoleBounds, TUBE_TOP } from './boreGeometry';

const RESTING_OPACITY = 0.3;

const STREAMLINES = [
  { startY: 1.5, strokeWidth: 1.6 },
  { startY: 5.5, strokeWidth: 1.1 },
  { startY: 9.5, strokeWidth: 0.7 },
];

/** The embouchure hole and the air that enters it, brighter with more breath. */
export function AirJet({ size, snapshot }: BoreLayerProps): ReactNode {
  const holeX = getEmbouchureX(size);
  const opacity = useDerivedValue(() => {
    'worklet';
    return RESTING_OPACITY + (1 - RESTING_OPACITY) * snapshot.get().breath;
  });

  return (
    <Group>
      <RoundedRect {...getHoleBounds(holeX)} color={colors.background} />
      <Group color={colors.breath} opacity={opacity} strokeCap="round" style="stroke">
        <RoundedRect {...getHoleBounds(holeX)} strokeWidth={1.2} />
        {STREAMLINES.map(({ startY, strokeWidth }) => (
          <Path
            key={startY}
            path={`M 2 ${startY} Q ${holeX - startY - 4} ${startY} ${holeX + 5 - startY} ${TUBE_TOP - 3}`}
            strokeWidth={strokeWidth}
          />
        ))}
      </Group>
    </Group>
  );
}
