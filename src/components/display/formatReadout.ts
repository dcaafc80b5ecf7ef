import { BreathOrigin, type EngineSnapshot, VoiceState } from '@/modules/flute-engine/src/types';
import { getNoteName } from '@/src/audio/noteNames';

const VOICE_STATE_NAMES = Object.keys(VoiceState);
const NO_VALUE = '–';

export type ReadoutTexts = Record<
  'note' | 'frequency' | 'velocity' | 'breath' | 'breathOrigin' | 'voice',
  string
>;

/** The last note stays in the readout after it ends, so that a short one can still be read. */
export function formatReadout(snapshot: EngineSnapshot, breathController: number): ReadoutTexts {
  'worklet';
  const { note, frequencyHz, velocity, breath, breathOrigin, voiceState } = snapshot;
  const originNames = {
    [BreathOrigin.None]: 'none',
    [BreathOrigin.Controller]: `CC${breathController}`,
    [BreathOrigin.Touch]: 'touch',
    [BreathOrigin.Velocity]: 'vel',
    [BreathOrigin.Fixed]: 'fixed',
  };
  const hasPlayed = note >= 0;
  return {
    note: hasPlayed ? getNoteName(note) : NO_VALUE,
    frequency: hasPlayed ? frequencyHz.toPrecision(4) : NO_VALUE,
    velocity: hasPlayed ? `${velocity}` : NO_VALUE,
    breath: `${Math.round(100 * breath)}%`,
    breathOrigin: originNames[breathOrigin],
    voice: VOICE_STATE_NAMES[voiceState],
  };
}
