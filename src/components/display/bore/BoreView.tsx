import { Canvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SnapshotProps } from '@/src/context/useEngineSnapshot';

import { AirJet } from './AirJet';
import { TUBE_TOP } from './boreGeometry';
import { StandingWave } from './StandingWave';
import { Tube } from './Tube';
import { useLayoutSize } from '../../controls/useLayoutSize';

interface BoreViewProps extends SnapshotProps {
  height: number;
  /** Shown inside the tube. */
  children: ReactNode;
}

/** The flute in section, with the wave that the engine is computing. It fills its part of a row. */
export function BoreView({ snapshot, height, children }: BoreViewProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={[styles.view, { height }]} testID="bore-view">
      {size.width > 0 && (
        <Canvas style={{ position: 'absolute', ...size }}>
          <Tube size={size} snapshot={snapshot} />
          <AirJet size={size} snapshot={snapshot} />
          <StandingWave size={size} snapshot={snapshot} />
        </Canvas>
      )}
      <View style={styles.tube}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  tube: { position: 'absolute', top: TUBE_TOP, right: 0, bottom: 0, left: 0 },
});
