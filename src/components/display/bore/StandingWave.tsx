import { BlurMask, Group, Line, Path, Skia, type SkPath } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { colors, spacing } from '@/src/theme';

import {
  type BoreLayerProps,
  computeStandingWave,
  getColumnEndX,
  getEmbouchureX,
  TUBE_TOP,
} from './boreGeometry';
import type { Size } from '../../controls/useLayoutSize';

const CURVE_COUNT = 16;

function getAxisY({ height }: Size): number {
  'worklet';
  return (TUBE_TOP + height) / 2;
}

function buildPath(curves: number[][], size: Size, columnEndX: number): SkPath {
  'worklet';
  const startX = getEmbouchureX(size);
  const centerY = getAxisY(size);
  const amplitude = (size.height - TUBE_TOP) / 2 - spacing.xs;
  const builder = Skia.PathBuilder.Make();
  for (const curve of curves) {
    const stepX = (columnEndX - startX) / (curve.length - 1);
    const points = curve.map((pressure, index) => ({
      x: startX + index * stepX,
      y: centerY - amplitude * pressure,
    }));
    builder.addPoly(points, false);
  }
  return builder.detach();
}

/**
 * The wave in the air column: bright at one moment of its period, and faint through the rest. In
 * silence it is a flat line.
 */
export function StandingWave({ size, snapshot }: BoreLayerProps): ReactNode {
  const curves = useDerivedValue(() => {
    'worklet';
    const { waveform } = snapshot.get();
    return waveform.length > 0 ? computeStandingWave(waveform, CURVE_COUNT) : undefined;
  });
  const columnEndX = useDerivedValue(() => {
    'worklet';
    return getColumnEndX(size, snapshot.get().frequencyHz);
  });

  const leadingPath = useDerivedValue(() => {
    'worklet';
    return buildPath(curves.get()?.slice(-1) ?? [], size, columnEndX.get());
  });
  const trailingPath = useDerivedValue(() => {
    'worklet';
    return buildPath(curves.get()?.slice(0, -1) ?? [], size, columnEndX.get());
  });

  const restingOpacity = useDerivedValue(() => {
    'worklet';
    return curves.get() ? 0 : 0.35;
  });

  const axisStart = { x: getEmbouchureX(size), y: getAxisY(size) };
  const axisEnd = { ...axisStart, x: size.width - axisStart.x };
  return (
    <Group color={colors.accent} strokeCap="round" strokeJoin="round" style="stroke">
      <Line opacity={restingOpacity} p1={axisStart} p2={axisEnd} strokeWidth={1} />
      <Path opacity={0.4} path={trailingPath} strokeWidth={0.8} />
      <Path opacity={0.8} path={leadingPath} strokeWidth={5}>
        <BlurMask blur={5} />
      </Path>
      <Path color={colors.accentPale} path={leadingPath} strokeWidth={2} />
    </Group>
  );
}
