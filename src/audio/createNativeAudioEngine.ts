import type { AudioModule } from '@/modules/flute-engine/src/nativeModules';
import type { EngineCommands } from '@/modules/flute-engine/src/types';

import type { AudioEngine } from './AudioEngine';

/** `commands` stay unwrapped: only a raw host function can be called from a worklet. */
export function createNativeAudioEngine(
  audioModule: AudioModule,
  commands: EngineCommands,
): AudioEngine {
  return {
    ...commands,
    start: () => audioModule.startOutput(),
    stop: () => audioModule.stopOutput(),
    onState: (listener) => {
      const subscription = audioModule.addListener('onStateChanged', ({ state }) =>
        listener(state),
      );
      return () => subscription.remove();
    },
  };
}
