import { BreathOrigin, type EngineSnapshot } from '@/modules/flute-engine/src/types';

import type { Finger } from './fingerTracking';

export interface KeyLighting {
  heldNotes: number[];
  soundingNote: number;
  breath: number;
}

/**
 * The snapshot is up to a frame behind the fingers. So a finger lights its key at once, and the
 * snapshot adds MIDI notes and breath from other sources.
 */
export function computeKeyLighting(fingers: Finger[], snapshot: EngineSnapshot): KeyLighting {
  'worklet';
  const heldNotes = [...snapshot.heldNotes, ...fingers.map(({ note }) => note)];
  const finger = fingers.at(-1);
  if (finger) {
    const isAheadOfEngine = !snapshot.heldNotes.includes(finger.note);
    if (isAheadOfEngine || snapshot.breathOrigin === BreathOrigin.Touch) {
      return { heldNotes, soundingNote: finger.note, breath: finger.breath };
    }
  }
  return { heldNotes, soundingNote: snapshot.note, breath: snapshot.breath };
}
