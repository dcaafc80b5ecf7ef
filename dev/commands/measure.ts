// Prints the sound figures of docs/flute-model.md, over every playable note.
import { REVERB_SPACES, type ReverbChoice } from '@/src/settings/reverbSpaces';

import { measureSlurClicksDb } from '../analysis/clicks';
import { measureRmsDb } from '../analysis/level';
import { PLAYABLE_NOTES, renderSustain, samplePlayableNotes } from '../analysis/notes';
import { measureHalfAmplitudeMs, measureNoteOnsetMs } from '../analysis/onset';
import { measureDecaySec, measureRingingDb, renderTail } from '../analysis/reverb';
import {
  measureHarmonicDistanceDb,
  measureNoteAliasingDb,
  measureNoteToNoiseDb,
  measureSliderEffectDb,
} from '../analysis/timbre';
import {
  listToneCombinations,
  measureTuningErrorCents,
  TONE_PARAMETER_NAMES,
} from '../analysis/tuning';
import { buildCore } from '../core/buildCore';

const BREATH_LEVELS = [0.05, 0.25, 0.5, 0.75, 1];

function printRange(label: string, values: number[]): void {
  const range = `${Math.min(...values).toFixed(1)} to ${Math.max(...values).toFixed(1)}`;
  console.log(`${label.padEnd(56)}${range}`);
}

function printNoteRange(label: string, measureNote: (note: number) => number | number[]): void {
  printRange(
    label,
    PLAYABLE_NOTES.flatMap((note) => measureNote(note)),
  );
}

function printTuning(): void {
  for (const sampleRateHz of [44_100, 48_000, 96_000]) {
    printNoteRange(`Tuning error at ${sampleRateHz} Hz, cents`, (note) =>
      BREATH_LEVELS.map((breath) => measureTuningErrorCents(note, { breath, sampleRateHz })),
    );
  }
  printNoteRange('Tuning error bent by an octave, cents', (note) =>
    [-1, 1].map((bend) =>
      measureTuningErrorCents(note, { bend, settings: { bendRangeSemis: 12 } }),
    ),
  );
  printRange(
    'Tuning error over the Jet and Bore sliders, cents',
    samplePlayableNotes(6).flatMap((note) =>
      listToneCombinations().map((settings) => measureTuningErrorCents(note, { settings })),
    ),
  );
}

function printResponse(): void {
  const measureLevelDb = (note: number, breath: number): number =>
    measureRmsDb(renderSustain(note, { breath }));
  printNoteRange('Level at full breath, dBFS', (note) => measureLevelDb(note, 1));
  printNoteRange(
    'Dynamic range, dB',
    (note) => measureLevelDb(note, 1) - measureLevelDb(note, 0.05),
  );
  printNoteRange('Note-on to -40 dBFS, ms', (note) => measureNoteOnsetMs(note, 0.75));
  printNoteRange('Time to half amplitude, ms', (note) =>
    BREATH_LEVELS.map((breath) => measureHalfAmplitudeMs(note, breath)),
  );
  printRange('Slur peak over the click threshold, dB', measureSlurClicksDb());
}

function printTimbre(): void {
  printRange('Harmonic distance, dB', [measureHarmonicDistanceDb()]);
  printNoteRange('Aliasing at 44100 Hz, dBc', (note) => measureNoteAliasingDb(note, 44_100));
  printNoteRange('Harmonic-to-noise ratio, dB', (note) => measureNoteToNoiseDb(note));
  for (const name of TONE_PARAMETER_NAMES) {
    printNoteRange(`Effect of ${name}, dB`, (note) => measureSliderEffectDb(name, note));
  }
}

function printReverb(): void {
  const spaces = Object.entries(REVERB_SPACES) as [ReverbChoice, { decaySec: number }][];
  printRange(
    'RT60 error at 500 Hz, %',
    spaces.map(([name, { decaySec }]) => {
      const measuredSec = measureDecaySec(renderTail(name, 1200 * decaySec).left, 500);
      return 100 * (measuredSec / decaySec - 1);
    }),
  );
  printRange(
    'Loudest note over its neighbors, dB',
    spaces.map(([name]) => measureRingingDb(name)),
  );
}

void buildCore().then(() => {
  printTuning();
  printResponse();
  printTimbre();
  printReverb();
});
