export interface Parameter {
  min: number;
  max: number;
  defaultValue: number;
  /** A step of 1 makes the parameter an integer. */
  step: number;
  unit?: 'ms' | 'Hz';
  isLogarithmic?: boolean;
}

/** The parameters that a slider edits. Each name is also a setting and an engine parameter. */
const SLIDER_PARAMETERS = {
  jetRatio: { min: 0.05, max: 0.6, defaultValue: 0.32, step: 0.01 },
  jetReflection: { min: -1, max: 1, defaultValue: 0.5, step: 0.01 },
  endReflection: { min: -1, max: 1, defaultValue: 0.5, step: 0.01 },
  loopDamping: { min: 0, max: 1, defaultValue: 0.35, step: 0.01 },
  noiseGain: { min: 0, max: 1, defaultValue: 0.15, step: 0.01 },
  attackMs: { min: 1, max: 500, defaultValue: 40, step: 1, unit: 'ms', isLogarithmic: true },
  releaseMs: { min: 5, max: 1000, defaultValue: 120, step: 1, unit: 'ms', isLogarithmic: true },
  masterGain: { min: 0, max: 1, defaultValue: 0.8, step: 0.01 },
  blowIntensity: { min: 0, max: 1, defaultValue: 0.7, step: 0.01 },
  breathiness: { min: 0, max: 1, defaultValue: 0.2, step: 0.01 },
  vibratoRateHz: { min: 2, max: 8, defaultValue: 5, step: 0.1, unit: 'Hz' },
  vibratoDepth: { min: 0, max: 1, defaultValue: 0.1, step: 0.01 },
  reverbMix: { min: 0, max: 1, defaultValue: 0.25, step: 0.01 },
} satisfies Record<string, Parameter>;

export type SliderParameterName = keyof typeof SLIDER_PARAMETERS;

export const SLIDER_PARAMETER_NAMES = Object.keys(SLIDER_PARAMETERS) as SliderParameterName[];

/** Every numeric setting. The schema, the controls, reset and the engine updates derive from it. */
export const PARAMETERS = {
  ...SLIDER_PARAMETERS,
  /** 0 is Omni. */
  channel: { min: 0, max: 16, defaultValue: 0, step: 1 },
  customCC: { min: 0, max: 119, defaultValue: 11, step: 1 },
  bendRangeSemis: { min: 1, max: 12, defaultValue: 2, step: 1 },
  octaveShift: { min: -2, max: 2, defaultValue: 0, step: 1 },
  keyboardStartNote: { min: 48, max: 84, defaultValue: 60, step: 1 },
} satisfies Record<string, Parameter>;
