import { listNotes } from '@/src/components/keyboard/keyRange';
import { PARAMETERS, type SliderParameterName } from '@/src/settings/parameters';

import { computeMean } from './level';
import { convertPitchToHz, type NoteOptions, renderSustain } from './notes';
import {
  computeSpectrum,
  measureAliasingDb,
  measureHarmonicsDb,
  measureHarmonicToNoiseDb,
} from './spectrum';

/**
 * The mean levels of harmonics 2 to 6, in dB relative to the first, of 55 recorded flute notes, by
 * register and dynamic. The recordings are from VSCO 2 CE (Versilian Studios / Sam Gossner, CC0)
 * and Ixox Flute (Xavier Hosxe, CC BY 4.0).
 */
const RECORDED_HARMONICS = [
  { notes: listNotes(60, 71), breath: 0.25, levelsDb: [-17.5, -18.8, -26.1, -26.9, -30.4] },
  { notes: listNotes(60, 71), breath: 0.6, levelsDb: [-8.8, -17.2, -18.9, -22.3, -26.3] },
  { notes: listNotes(60, 71), breath: 1, levelsDb: [3.1, -5.3, -11.0, -10.7, -17.1] },
  { notes: listNotes(72, 83), breath: 0.25, levelsDb: [-19.3, -18.6, -30.7, -42.0, -46.6] },
  { notes: listNotes(72, 83), breath: 0.6, levelsDb: [-16.0, -15.2, -27.4, -28.5, -39.6] },
  { notes: listNotes(72, 83), breath: 1, levelsDb: [-9.8, -11.8, -24.2, -27.3, -37.9] },
  { notes: listNotes(84, 96), breath: 0.25, levelsDb: [-16.3, -30.6, -35.1, -39.8, -42.1] },
  { notes: listNotes(84, 96), breath: 0.6, levelsDb: [-15.4, -23.6, -28.4, -35.7, -37.0] },
  { notes: listNotes(84, 96), breath: 1, levelsDb: [-18.7, -24.8, -35.6, -39.2, -43.5] },
];

function measureNoteHarmonicsDb(note: number, options: NoteOptions): number[] {
  return measureHarmonicsDb(computeSpectrum(renderSustain(note, options)), convertPitchToHz(note));
}

function computeMeanDifference(first: number[], second: number[]): number {
  return computeMean(first.map((value, index) => Math.abs(value - second[index])));
}

export function measureHarmonicDistanceDb(): number {
  const distances = RECORDED_HARMONICS.map(({ notes, breath, levelsDb }) => {
    const levelsByNote = notes.map((note) => measureNoteHarmonicsDb(note, { breath }));
    const meanLevelsDb = levelsDb.map((_, index) =>
      computeMean(levelsByNote.map((levels) => levels[index])),
    );
    return computeMeanDifference(meanLevelsDb, levelsDb);
  });
  return computeMean(distances);
}

/** The mean change of harmonics 2 to 6 between the two ends of a slider. */
export function measureSliderEffectDb(name: SliderParameterName, note: number): number {
  const [atMin, atMax] = [PARAMETERS[name].min, PARAMETERS[name].max].map((value) =>
    measureNoteHarmonicsDb(note, { breath: 0.75, settings: { [name]: value } }),
  );
  return computeMeanDifference(atMin, atMax);
}

export function measureNoteToNoiseDb(note: number, options: NoteOptions = {}): number {
  const spectrum = computeSpectrum(renderSustain(note, options), options.sampleRateHz);
  return measureHarmonicToNoiseDb(spectrum, convertPitchToHz(note));
}

export function measureNoteAliasingDb(note: number, sampleRateHz: number): number {
  const samples = renderSustain(note, { settings: { noiseGain: 0 }, sampleRateHz });
  return measureAliasingDb(computeSpectrum(samples, sampleRateHz), convertPitchToHz(note));
}
