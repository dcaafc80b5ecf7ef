import { BREATH_SOURCES } from '@/src/settings/breathSources';
import { PARAMETERS } from '@/src/settings/parameters';
import { REVERB_CHOICES } from '@/src/settings/reverbSpaces';
import type { Settings } from '@/src/settings/schema';
import * as fc from 'fast-check';

const numberArbitraries = Object.fromEntries(
  Object.entries(PARAMETERS).map(([name, { min, max, step }]) => {
    const stepCount = Math.round((max - min) / step);
    return [name, fc.nat(stepCount).map((index) => Math.min(min + index * step, max))];
  }),
) as Record<keyof typeof PARAMETERS, fc.Arbitrary<number>>;

/** Generates any valid settings. */
export const settingsArbitrary = fc.record<Settings>({
  ...numberArbitraries,
  vibratoOn: fc.boolean(),
  touchBreath: fc.boolean(),
  reverbSpace: fc.constantFrom(...REVERB_CHOICES),
  breathSource: fc.constantFrom(...BREATH_SOURCES),
  velocityFallback: fc.boolean(),
  enabledDeviceIds: fc.array(fc.string({ unit: 'grapheme' }), { maxLength: 2 }),
  knownDeviceIds: fc.array(fc.string(), { maxLength: 2 }),
  networkEnabled: fc.boolean(),
  expressionDrawerOpen: fc.boolean(),
});
