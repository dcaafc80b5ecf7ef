import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns } from '@/src/components/controls/Columns';
import { BoreView } from '@/src/components/display/bore/BoreView';
import { MidiIndicator } from '@/src/components/display/MidiIndicator';
import { PlayHints } from '@/src/components/display/PlayHints';
import { ReadoutPanel } from '@/src/components/display/ReadoutPanel';
import { Wordmark } from '@/src/components/display/Wordmark';
import { BendStrip } from '@/src/components/expression/BendStrip';
import { BreathCard, ReverbCard, VibratoCard } from '@/src/components/expression/ExpressionCards';
import { OctaveStepper } from '@/src/components/keyboard/OctaveStepper';
import { RangeStrip } from '@/src/components/keyboard/RangeStrip';
import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { spacing } from '@/src/theme';

import { useScreenFrame } from '../useScreenFrame';
import { playStyles } from './playStyles';

interface TabletControlsProps extends SnapshotProps {
  /** Gives the bore view and the reverb card a row each. */
  isPortrait: boolean;
}

/** Every control of Play, without a drawer. */
export function TabletControls({ snapshot, isPortrait }: TabletControlsProps): ReactNode {
  const { boreHeight } = useScreenFrame();
  const boreView = (
    <BoreView height={boreHeight} snapshot={snapshot}>
      <PlayHints snapshot={snapshot} />
    </BoreView>
  );

  return (
    <View style={styles.rows}>
      <View style={styles.header}>
        <Wordmark />
        {!isPortrait && boreView}
        <ReadoutPanel snapshot={snapshot} />
        <MidiIndicator snapshot={snapshot} />
      </View>
      {isPortrait && <View style={playStyles.row}>{boreView}</View>}
      <Columns gap={spacing.md}>
        <BreathCard snapshot={snapshot} />
        <VibratoCard isStacked />
        {!isPortrait && <ReverbCard />}
      </Columns>
      {isPortrait && <ReverbCard isWide />}
      <View style={styles.strips}>
        <BendStrip />
        <RangeStrip />
        <OctaveStepper />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  strips: { flexDirection: 'row', gap: spacing.md },
});
