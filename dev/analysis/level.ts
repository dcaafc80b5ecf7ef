export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power);
}

export function measurePeak(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    const magnitude = samples[index] < 0 ? -samples[index] : samples[index];
    // Unlike a comparison, the product carries a non-finite sample into the result.
    peak = (magnitude > peak ? magnitude : peak) + 0 * magnitude;
  }
  return peak;
}

export function measurePeakDb(samples: Float32Array): number {
  return convertPowerToDb(measurePeak(samples) ** 2);
}

function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}

export function measureRmsDb(samples: Float32Array): number {
  return convertPowerToDb(computeDotProduct(samples, samples) / samples.length);
}

export function measureCorrelation(first: Float32Array, second: Float32Array): number {
  const energy = computeDotProduct(first, first) * computeDotProduct(second, second);
  return computeDotProduct(first, second) / Math.sqrt(energy);
}

export function splitIntoWindows(samples: Float32Array, frameCount: number): Float32Array[] {
  return Array.from({ length: Math.floor(samples.length / frameCount) }, (_, index) =>
    samples.subarray(index * frameCount, (index + 1) * frameCount),
  );
}

/** The change of level from each window of `frameCount` frames to the next. */
export function measureLevelSlopesDb(samples: Float32Array, frameCount: number): Float32Array {
  const levelsDb = splitIntoWindows(samples, frameCount).map(measureRmsDb);
  return Float32Array.from(levelsDb.slice(1), (levelDb, index) => levelDb - levelsDb[index]);
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: number[]): number {
  return sumValues(values) / values.length;
}

export function joinSamples(chunks: Float32Array[]): Float32Array {
  const samples = new Float32Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}
