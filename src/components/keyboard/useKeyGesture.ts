import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useServices } from '@/src/context/ServicesContext';
import { useTouchRelease } from '@/src/context/useTouchRelease';

import { type Finger, liftAllFingers, liftFinger, moveFinger, pressFinger } from './fingerTracking';
import type { Key } from './keyGeometry';

interface KeyGesture {
  gesture: ManualGesture;
  fingers: SharedValue<Finger[]>;
}

/** One gesture for all keys. Its callbacks call the engine from the UI thread. */
export function useKeyGesture(keys: Key[]): KeyGesture {
  const { noteOn, noteOff, setBreath } = useServices().audioEngine;
  const commands = { noteOn, noteOff, setBreath };
  const fingers = useSharedValue<Finger[]>([]);

  const releaseFingers = (): void => {
    'worklet';
    fingers.set(liftAllFingers(commands, fingers.get()));
  };
  useTouchRelease(releaseFingers);

  const gesture = Gesture.Manual()
    .withTestId('keys')
    .onTouchesDown(({ changedTouches, numberOfTouches }, manager) => {
      'worklet';
      for (const touch of changedTouches) {
        fingers.set(pressFinger(commands, fingers.get(), keys, touch));
      }
      // Until the gesture is active, an Android view can cancel it.
      if (numberOfTouches === changedTouches.length) {
        manager.activate();
      }
    })
    .onTouchesMove(({ changedTouches }) => {
      'worklet';
      for (const touch of changedTouches) {
        fingers.set(moveFinger(commands, fingers.get(), keys, touch));
      }
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, manager) => {
      'worklet';
      for (const touch of changedTouches) {
        fingers.set(liftFinger(commands, fingers.get(), touch.id));
      }
      if (numberOfTouches === 0) {
        manager.end();
      }
    })
    .onTouchesCancelled(releaseFingers);

  return { gesture, fingers };
}
