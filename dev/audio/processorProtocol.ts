import type { EngineSnapshot, MonitorEntry } from '@/modules/flute-engine/src/types';

import type { Core } from '../core/loadCore';

export const PROCESSOR_NAME = 'chiff-core';

/** From the page to the AudioWorklet. */
export interface CoreCall {
  method: keyof Core;
  args: unknown[];
}

/** From the AudioWorklet to the page. */
export interface CoreReport {
  snapshot: EngineSnapshot;
  monitorEntries: MonitorEntry[];
}
