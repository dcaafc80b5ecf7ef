import type { EngineBindings } from '@/modules/flute-engine/src/types';

import type { MidiMessage } from './MidiInput';

/** Just under 15 batches a second, which is the monitor's render limit. */
const POLL_INTERVAL_MS = 67;

/** Implements `MidiInput.onMessage`. Returns a function that stops the polling. */
export function pollMonitor(
  drainMonitor: EngineBindings['drainMonitor'],
  listener: (messages: MidiMessage[]) => void,
): () => void {
  const timer = setInterval(() => {
    const timestamp = Date.now();
    const messages = drainMonitor().map((entry) => ({ ...entry, timestamp }));
    if (messages.length > 0) {
      listener(messages);
    }
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
