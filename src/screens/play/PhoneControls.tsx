// The arrangements of Play's controls that keep the secondary ones in the drawer.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BoreView } from '@/src/components/display/bore/BoreView';
import { MidiIndicator } from '@/src/components/display/MidiIndicator';
import { PlayHints } from '@/src/components/display/PlayHints';
import { ReadoutPanel } from '@/src/components/display/ReadoutPanel';
import { Wordmark } from '@/src/components/display/Wordmark';
import { BendStrip } from '@/src/components/expression/BendStrip';
import { BlowBar } from '@/src/components/expression/BlowBar';
import { ExpressionDrawer } from '@/src/components/expression/ExpressionDrawer';
import { VibratoButton } from '@/src/components/expression/VibratoButton';
import { OctaveStepper } from '@/src/components/keyboard/OctaveStepper';
import { RangeStrip } from '@/src/components/keyboard/RangeStrip';
import type { SnapshotProps } from '@/src/context/useEngineSnapshot';

import { useScreenFrame } from '../useScreenFrame';
import { playStyles } from './playStyles';

export function PortraitControls({ snapshot }: SnapshotProps): ReactNode {
  const { isNarrow, boreHeight } = useScreenFrame();
  return (
    <View style={playStyles.rows}>
      <View style={playStyles.denseRows}>
        <View style={playStyles.row}>
          <Wordmark />
          <View style={playStyles.spacer} />
          <MidiIndicator snapshot={snapshot} />
          <ExpressionDrawer buttonContent={isNarrow ? 'label' : 'all'} snapshot={snapshot} />
        </View>
        <View style={playStyles.row}>
          <BoreView height={boreHeight} snapshot={snapshot}>
            <PlayHints snapshot={snapshot} />
          </BoreView>
        </View>
        <View style={playStyles.row}>
          <ReadoutPanel snapshot={snapshot} />
        </View>
        <View style={playStyles.row}>
          <BlowBar />
        </View>
      </View>
      <View style={playStyles.row}>
        <BendStrip />
        <VibratoButton />
      </View>
      <View style={playStyles.row}>
        <RangeStrip />
        <OctaveStepper />
      </View>
    </View>
  );
}

export function CompactControls({ snapshot }: SnapshotProps): ReactNode {
  return (
    <View style={playStyles.denseRows}>
      <View style={playStyles.denseRow}>
        <Wordmark />
        <View style={playStyles.spacer} />
        <MidiIndicator snapshot={snapshot} />
        <VibratoButton isIconOnly />
        <ExpressionDrawer buttonContent="label" snapshot={snapshot} />
      </View>
      <View style={playStyles.denseRow}>
        <ReadoutPanel hasHints snapshot={snapshot} />
      </View>
      <View style={playStyles.denseRow}>
        <BlowBar />
        <BendStrip />
      </View>
      <View style={playStyles.denseRow}>
        <RangeStrip />
        <OctaveStepper />
      </View>
    </View>
  );
}

export function LandscapeControls({ snapshot }: SnapshotProps): ReactNode {
  const { isWide } = useScreenFrame();
  const rowStyle = isWide ? playStyles.row : playStyles.denseRow;
  return (
    <View style={playStyles.denseRows}>
      <View style={rowStyle}>
        <Wordmark />
        <ReadoutPanel hasHints snapshot={snapshot} />
        <MidiIndicator snapshot={snapshot} />
        <VibratoButton isIconOnly />
        <ExpressionDrawer buttonContent={isWide ? 'label' : 'icon'} snapshot={snapshot} />
      </View>
      <View style={rowStyle}>
        <BendStrip />
        <RangeStrip />
        <OctaveStepper />
        <BlowBar />
      </View>
    </View>
  );
}
