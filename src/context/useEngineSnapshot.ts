import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { type EngineSnapshot, VoiceState } from '@/modules/flute-engine/src/types';

import { useServices } from './ServicesContext';

export type LiveSnapshot = SharedValue<EngineSnapshot>;

export interface SnapshotProps {
  snapshot: LiveSnapshot;
}

/** Reads the engine on the UI thread at every frame, while the calling screen is in front. */
export function useEngineSnapshot(): LiveSnapshot {
  const { getSnapshot } = useServices().audioEngine;
  const snapshot = useSharedValue(() => getSnapshot());
  const isFocused = useIsFocused();

  const frameCallback = useFrameCallback(() => {
    'worklet';
    const nextSnapshot = getSnapshot();
    const isIdle = nextSnapshot.voiceState === VoiceState.Idle;
    // Skipping an unchanged idle snapshot lets everything that derives from it rest.
    if (!isIdle || JSON.stringify(nextSnapshot) !== JSON.stringify(snapshot.get())) {
      snapshot.set(nextSnapshot);
    }
  }, false);

  useEffect(() => frameCallback.setActive(isFocused), [frameCallback, isFocused]);

  return snapshot;
}
