export const BREATH_SOURCES = ['CC2', 'ModWheel', 'Custom'] as const;

type BreathSource = (typeof BREATH_SOURCES)[number];

export function getBreathSourceName(source: BreathSource): string {
  return source === 'ModWheel' ? 'Mod Wheel' : source;
}

/** Returns the CC number that is mapped to breath. */
export function getBreathController(settings: {
  breathSource: BreathSource;
  customCC: number;
}): number {
  return { CC2: 2, ModWheel: 1, Custom: settings.customCC }[settings.breathSource];
}
