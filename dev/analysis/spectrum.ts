import FFT from 'fft.js';

import { convertPowerToDb, sumValues } from './level';
import { DEFAULT_SAMPLE_RATE_HZ } from '../core/loadCore';

export interface Spectrum {
  powers: number[];
  binWidthHz: number;
}

/** The window's main lobe extends this far to each side of a partial. */
const MAIN_LOBE_BIN_COUNT = 4;
const HARMONIC_FLOOR_DB = -60;

const transformsBySize = new Map<number, { transform: FFT; window: number[] }>();

/** The window is Blackman-Harris, whose side lobes are at -92 dB. */
function getTransform(size: number): { transform: FFT; window: number[] } {
  let entry = transformsBySize.get(size);
  if (!entry) {
    const window = Array.from({ length: size }, (_, index) =>
      [0.35875, -0.48829, 0.14128, -0.01168].reduce(
        (sum, weight, order) => sum + weight * Math.cos((2 * Math.PI * order * index) / size),
        0,
      ),
    );
    entry = { transform: new FFT(size), window };
    transformsBySize.set(size, entry);
  }
  return entry;
}

/** Analyzes the longest power-of-two run at the end of `samples`. */
export function computeSpectrum(
  samples: Float32Array,
  sampleRateHz: number = DEFAULT_SAMPLE_RATE_HZ,
): Spectrum {
  const size = 2 ** Math.floor(Math.log2(samples.length));
  const { transform, window } = getTransform(size);
  const bins = new Float64Array(2 * size);
  const windowed = samples.slice(-size);
  for (let index = 0; index < size; index++) {
    windowed[index] *= window[index];
  }
  transform.realTransform(bins, windowed);
  const powers: number[] = [];
  for (let index = 0; index < size; index += 2) {
    powers.push(bins[index] * bins[index] + bins[index + 1] * bins[index + 1]);
  }
  return { powers, binWidthHz: sampleRateHz / size };
}

function findMaxValue(values: number[]): number {
  return values.reduce((max, value) => (value > max ? value : max), 0);
}

function getBandPowers({ powers, binWidthHz }: Spectrum, lowHz: number, highHz: number): number[] {
  return powers.slice(Math.ceil(lowHz / binWidthHz), Math.floor(highHz / binWidthHz) + 1);
}

function getInharmonicPowers({ powers, binWidthHz }: Spectrum, fundamentalHz: number): number[] {
  const binsPerHarmonic = fundamentalHz / binWidthHz;
  return powers.filter((_, bin) => {
    const offset = bin % binsPerHarmonic;
    return offset > MAIN_LOBE_BIN_COUNT && binsPerHarmonic - offset > MAIN_LOBE_BIN_COUNT;
  });
}

/** The levels of harmonics 2 to 6, relative to the first, each with the noise around it. */
export function measureHarmonicsDb(spectrum: Spectrum, fundamentalHz: number): number[] {
  const [firstPower, ...overtonePowers] = [1, 2, 3, 4, 5, 6].map((harmonic) =>
    sumValues(
      getBandPowers(spectrum, (harmonic - 0.25) * fundamentalHz, (harmonic + 0.25) * fundamentalHz),
    ),
  );
  return overtonePowers.map((power) =>
    Math.max(HARMONIC_FLOOR_DB, convertPowerToDb(power / firstPower)),
  );
}

export function measureHarmonicToNoiseDb(spectrum: Spectrum, fundamentalHz: number): number {
  const noisePower = sumValues(getInharmonicPowers(spectrum, fundamentalHz));
  return convertPowerToDb(sumValues(spectrum.powers) / noisePower - 1);
}

/** The strongest partial that is not a harmonic, relative to the strongest of all. */
export function measureAliasingDb(spectrum: Spectrum, fundamentalHz: number): number {
  const aliasPower = findMaxValue(getInharmonicPowers(spectrum, fundamentalHz));
  return convertPowerToDb(aliasPower / findMaxValue(spectrum.powers));
}

export function measureCentroidHz({ powers, binWidthHz }: Spectrum): number {
  return sumValues(powers.map((power, bin) => power * bin * binWidthHz)) / sumValues(powers);
}

/** The frequency of the lowest partial that is within 20 dB of the strongest. */
export function measureFrequencyHz(samples: Float32Array, sampleRateHz?: number): number {
  const { powers, binWidthHz } = computeSpectrum(samples, sampleRateHz);
  const threshold = findMaxValue(powers) / 100;
  const peakBin = powers.findIndex(
    (power, bin) => power > threshold && power > powers[bin - 1] && power >= powers[bin + 1],
  );
  const [below, peak, above] = powers.slice(peakBin - 1, peakBin + 2).map(Math.log);
  return (peakBin + (0.5 * (below - above)) / (below - 2 * peak + above)) * binWidthHz;
}
