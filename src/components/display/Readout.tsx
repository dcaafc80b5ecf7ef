import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { useBreathController } from '@/src/context/useSetting';
import { colors } from '@/src/theme';

import { formatReadout, type ReadoutTexts } from './formatReadout';
import { AppText } from '../controls/AppText';
import { LiveText } from '../controls/LiveText';

interface CellProps {
  label: string;
  children: ReactNode;
}

function Cell({ label, children }: CellProps): ReactNode {
  return (
    <View style={styles.cell}>
      <View style={styles.values}>{children}</View>
      <AppText aria-hidden color={colors.textMuted} variant="label">
        {label}
      </AppText>
    </View>
  );
}

function useField(
  texts: DerivedValue<ReadoutTexts>,
  name: keyof ReadoutTexts,
): DerivedValue<string> {
  return useDerivedValue(() => {
    'worklet';
    return texts.get()[name];
  });
}

export function Readout({ snapshot }: SnapshotProps): ReactNode {
  const breathController = useBreathController();
  const texts = useDerivedValue(() => {
    'worklet';
    return formatReadout(snapshot.get(), breathController);
  });
  const note = useField(texts, 'note');
  const frequency = useField(texts, 'frequency');
  const velocity = useField(texts, 'velocity');
  const breath = useField(texts, 'breath');
  const breathOrigin = useField(texts, 'breathOrigin');
  const voiceState = useField(texts, 'voiceState');

  return (
    <View style={styles.readout}>
      <Cell label="Note">
        <LiveText
          accessibilityLabel="Note"
          characterCount={3}
          style={[styles.centered, styles.note]}
          testID="readout-note"
          text={note}
        />
      </Cell>
      <View style={styles.divider} />
      <Cell label="Hz">
        <LiveText
          accessibilityLabel="Hertz"
          characterCount={5}
          style={styles.centered}
          text={frequency}
        />
      </Cell>
      <View style={styles.divider} />
      <Cell label="Velocity">
        <LiveText
          accessibilityLabel="Velocity"
          characterCount={3}
          style={styles.centered}
          testID="readout-velocity"
          text={velocity}
        />
      </Cell>
      <View style={styles.divider} />
      <Cell label="Breath">
        <LiveText
          accessibilityLabel="Breath"
          characterCount={4}
          style={styles.breath}
          testID="readout-breath"
          text={breath}
        />
        <LiveText
          accessibilityLabel="Breath from"
          characterCount={4}
          style={styles.breathOrigin}
          text={breathOrigin}
        />
      </Cell>
      <View style={styles.divider} />
      <Cell label="Voice">
        <LiveText
          accessibilityLabel="Voice"
          characterCount={7}
          style={styles.centered}
          testID="readout-voice"
          text={voiceState}
        />
      </Cell>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  cell: { flexGrow: 1, alignItems: 'center', gap: 1 },
  values: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  divider: { width: 1, height: 30, backgroundColor: colors.border },
  centered: { textAlign: 'center' },
  note: { color: colors.accent },
  breath: { color: colors.breath },
  // Five characters of this size fit in the width of four.
  breathOrigin: { fontSize: 11, textAlign: 'left', color: colors.textMuted },
});
