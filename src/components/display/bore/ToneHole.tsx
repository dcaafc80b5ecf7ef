import { Group, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { colors } from '@/src/theme';

import { getHoleBounds } from './boreGeometry';

interface ToneHoleProps {
  centerX: number;
  columnEndX: DerivedValue<number>;
}

export function ToneHole({ centerX, columnEndX }: ToneHoleProps): ReactNode {
  const bounds = getHoleBounds(centerX);
  const padOpacity = useDerivedValue(() => {
    'worklet';
    return centerX < columnEndX.get() ? 1 : 0;
  });
  return (
    <Group>
      <RoundedRect {...bounds} color={colors.background} />
      <RoundedRect {...bounds} color={colors.tick} strokeWidth={1} style="stroke" />
      <RoundedRect {...bounds} color={colors.accent} opacity={padOpacity} />
    </Group>
  );
}
