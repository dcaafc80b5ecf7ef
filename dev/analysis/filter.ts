type FilterType = 'highpass' | 'bandpass';

function applyBiquad(
  samples: Float32Array,
  type: FilterType,
  cyclesPerFrame: number,
  quality: number,
): Float32Array {
  const cosine = Math.cos(2 * Math.PI * cyclesPerFrame);
  const alpha = Math.sin(2 * Math.PI * cyclesPerFrame) / (2 * quality);
  const numerator =
    type === 'highpass' ? [(1 + cosine) / 2, -1 - cosine, (1 + cosine) / 2] : [alpha, 0, -alpha];
  const [b0, b1, b2, a1, a2] = [...numerator, -2 * cosine, 1 - alpha].map(
    (coefficient) => coefficient / (1 + alpha),
  );
  const output = new Float32Array(samples.length);
  let firstState = 0;
  let secondState = 0;
  for (let index = 0; index < samples.length; index++) {
    const filtered = b0 * samples[index] + firstState;
    firstState = b1 * samples[index] - a1 * filtered + secondState;
    secondState = b2 * samples[index] - a2 * filtered;
    output[index] = filtered;
  }
  return output;
}

/** An eighth-order Butterworth highpass. */
export function applyHighpass(
  samples: Float32Array,
  cutoffHz: number,
  sampleRateHz: number,
): Float32Array {
  return [0.51, 0.601, 0.9, 2.563].reduce(
    (signal, quality) => applyBiquad(signal, 'highpass', cutoffHz / sampleRateHz, quality),
    samples,
  );
}

/** A fourth-order bandpass, about two thirds of an octave wide. */
export function applyBandpass(
  samples: Float32Array,
  centerHz: number,
  sampleRateHz: number,
): Float32Array {
  return [Math.SQRT2, Math.SQRT2].reduce(
    (signal, quality) => applyBiquad(signal, 'bandpass', centerHz / sampleRateHz, quality),
    samples,
  );
}
