import { listNotes } from '@/src/components/keyboard/keyRange';
import type { Settings } from '@/src/settings/schema';

import { createRunningCore } from '../core/createCore';
import { DEFAULT_SAMPLE_RATE_HZ, type Core } from '../core/loadCore';

export interface NoteOptions {
  breath?: number;
  bend?: number;
  settings?: Partial<Settings>;
  sampleRateHz?: number;
}

export const PLAYABLE_NOTES = listNotes(36, 108);

export function samplePlayableNotes(stepSemitones: number): number[] {
  return PLAYABLE_NOTES.filter((_, index) => index % stepSemitones === 0);
}

export function convertPitchToHz(pitch: number): number {
  return 440 * 2 ** ((pitch - 69) / 12);
}

export function computeCents(frequencyHz: number, referenceHz: number): number {
  return 1200 * Math.log2(frequencyHz / referenceHz);
}

export function convertMsToFrames(
  durationMs: number,
  sampleRateHz: number = DEFAULT_SAMPLE_RATE_HZ,
): number {
  return Math.round((durationMs * sampleRateHz) / 1000);
}

/** Returns the left channel. */
export function renderMs(core: Core, durationMs: number, sampleRateHz?: number): Float32Array {
  return core.render(convertMsToFrames(durationMs, sampleRateHz)).left;
}

/** Creates an engine, with the reverb off unless `settings` choose a space, and touches `note`. */
export function startNote(note: number, options: NoteOptions = {}): Core {
  const core = createRunningCore({ reverbSpace: 'Off', ...options.settings }, options.sampleRateHz);
  core.setBend(options.bend ?? 0);
  core.noteOn(note, 127);
  core.setBreath(options.breath ?? 1);
  return core;
}

/** Returns 700 ms of `note`, from 300 ms after its start. */
export function renderSustain(note: number, options: NoteOptions = {}): Float32Array {
  const core = startNote(note, options);
  renderMs(core, 300, options.sampleRateHz);
  return renderMs(core, 700, options.sampleRateHz);
}
