import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { useIsAudioRunning } from './useIsAudioRunning';
import { useSetting } from './useSetting';

/**
 * Runs `releaseWorklet` whenever fingers that are still down should stop playing: on a tab change,
 * a rotation, the drawer opening, audio stopping, and unmounting.
 */
export function useTouchRelease(releaseWorklet: () => void): void {
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const [isDrawerOpen] = useSetting('expressionDrawerOpen');
  const isAudioRunning = useIsAudioRunning();

  const releaseTouches = useEffectEvent(() => scheduleOnUI(releaseWorklet));
  useEffect(() => () => releaseTouches(), [isFocused, width, isDrawerOpen, isAudioRunning]);
}
