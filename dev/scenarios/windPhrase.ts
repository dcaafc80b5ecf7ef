import { MidiStatus } from '@/src/midi/MidiInput';

import type { ScriptedMessage } from '../midi/createFakeMidiModule';

/** Pairs of a note and its duration in milliseconds, played in one breath. */
const NOTES = [
  [69, 600],
  [72, 200],
  [74, 200],
  [76, 700],
  [79, 150],
  [76, 150],
  [74, 400],
  [71, 400],
  [69, 1200],
];

const PHRASE_MS = NOTES.reduce((sum, [, durationMs]) => sum + durationMs, 0);
const BREATH_INTERVAL_MS = 20;
const SLUR_OVERLAP_MS = 2;

/** The phrase and the rest after it. */
export const WIND_PHRASE_PERIOD_MS = PHRASE_MS + 800;

function createMessage(
  timestamp: number,
  status: number,
  data1: number,
  data2: number,
): ScriptedMessage {
  return { timestamp, status, channel: 1, data1, data2 };
}

/** What a wind controller sends: overlapping notes with a low velocity, under a swell of CC2. */
export function createWindPhrase(): ScriptedMessage[] {
  const messages: ScriptedMessage[] = [];
  for (let timeMs = 0; timeMs <= PHRASE_MS; timeMs += BREATH_INTERVAL_MS) {
    const breath = Math.round(115 * Math.sin((Math.PI * timeMs) / PHRASE_MS) ** 0.4);
    messages.push(createMessage(timeMs, MidiStatus.ControlChange, 2, breath));
  }
  let startMs = 0;
  for (const [note, durationMs] of NOTES) {
    messages.push(createMessage(startMs, MidiStatus.NoteOn, note, 24));
    startMs += durationMs;
    messages.push(createMessage(startMs + SLUR_OVERLAP_MS, MidiStatus.NoteOff, note, 0));
  }
  return messages;
}
