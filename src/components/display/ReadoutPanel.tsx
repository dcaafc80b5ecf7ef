import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { colors, radii, TOUCH_TARGET_SIZE } from '@/src/theme';

import { AudioBanner } from './AudioBanner';
import { PlayHints } from './PlayHints';
import { Readout } from './Readout';

interface ReadoutPanelProps extends SnapshotProps {
  /** For layouts without a bore view, which shows the hints otherwise. */
  hasHints?: boolean;
}

/** The readout, with the messages that cover it, so that a message never moves the keys. */
export function ReadoutPanel({ snapshot, hasHints }: ReadoutPanelProps): ReactNode {
  return (
    <View style={styles.panel}>
      <Readout snapshot={snapshot} />
      {hasHints && <PlayHints snapshot={snapshot} style={styles.hints} />}
      <AudioBanner style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, height: TOUCH_TARGET_SIZE },
  hints: { borderRadius: radii.control, backgroundColor: colors.chrome },
});
