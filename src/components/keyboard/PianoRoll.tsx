import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { useSetting } from '@/src/context/useSetting';

import { FingerRing } from './FingerRing';
import { layOutKeys } from './keyGeometry';
import { computeKeyLighting } from './keyLighting';
import { PianoKey } from './PianoKey';
import { useKeyGesture } from './useKeyGesture';
import { useLayoutSize } from '../controls/useLayoutSize';

export function PianoRoll({ snapshot }: SnapshotProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  const [keyboardStartNote] = useSetting('keyboardStartNote');
  const [octaveShift] = useSetting('octaveShift');
  const keys = size.height > 0 ? layOutKeys(size, keyboardStartNote, octaveShift) : [];

  const { gesture, fingers } = useKeyGesture(keys);
  const lighting = useDerivedValue(() => {
    'worklet';
    return computeKeyLighting(fingers.get(), snapshot.get());
  });

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={handleLayout} style={styles.keys} testID="piano-roll">
        {keys.map((key) => (
          <PianoKey key={key.testID} lighting={lighting} pianoKey={key} />
        ))}
        <FingerRing fingers={fingers} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // A touch belongs to this view and not to a key, which may scroll away while it is held.
  keys: { flex: 1, pointerEvents: 'box-only' },
});
