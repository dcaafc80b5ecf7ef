import type { AudioEngineState, EngineCommands } from '@/modules/flute-engine/src/types';

export interface AudioEngine extends EngineCommands {
  /**
   * Opens the output at the hardware's current sample rate, replacing one that is open. Rejects
   * when the audio session cannot be activated. Calls to `start` and `stop` run in call order.
   */
  start: () => Promise<void>;
  /** Closes the output. The voice becomes Idle with no note held. */
  stop: () => Promise<void>;
  /** Returns a function that removes `listener`. */
  onState: (listener: (state: AudioEngineState) => void) => () => void;
}
