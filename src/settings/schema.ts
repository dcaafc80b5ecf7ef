import { z } from 'zod';

import { BREATH_SOURCES } from './breathSources';
import { PARAMETERS } from './parameters';
import { REVERB_CHOICES } from './reverbSpaces';

const RECORD_VERSION = 1;

function defineNumber(name: keyof typeof PARAMETERS): z.ZodCatch<z.ZodNumber> {
  const { min, max, step, defaultValue } = PARAMETERS[name];
  return (step === 1 ? z.int() : z.number()).min(min).max(max).catch(defaultValue);
}

/** A group that is missing or is not an object has the default of each field. */
function defineGroup<Shape extends z.ZodRawShape>(shape: Shape): z.ZodCatch<z.ZodObject<Shape>> {
  const group = z.object(shape);
  return group.catch(() => group.parse({}));
}

const deviceIdsSchema = z
  .array(z.unknown())
  .transform((ids) => ids.filter((id) => typeof id === 'string'))
  .catch([]);

const recordSchema = defineGroup({
  modelParams: defineGroup({
    jetRatio: defineNumber('jetRatio'),
    jetReflection: defineNumber('jetReflection'),
    endReflection: defineNumber('endReflection'),
    loopDamping: defineNumber('loopDamping'),
    noiseGain: defineNumber('noiseGain'),
    attackMs: defineNumber('attackMs'),
    releaseMs: defineNumber('releaseMs'),
    masterGain: defineNumber('masterGain'),
  }),
  expression: defineGroup({
    blowIntensity: defineNumber('blowIntensity'),
    breathiness: defineNumber('breathiness'),
    vibratoOn: z.boolean().catch(false),
    vibratoRateHz: defineNumber('vibratoRateHz'),
    vibratoDepth: defineNumber('vibratoDepth'),
    touchBreath: z.boolean().catch(true),
  }),
  reverb: defineGroup({
    space: z.enum(REVERB_CHOICES).catch('Room'),
    mix: defineNumber('reverbMix'),
  }),
  midi: defineGroup({
    channel: defineNumber('channel'),
    breathSource: z.enum(BREATH_SOURCES).catch('CC2'),
    customCC: defineNumber('customCC'),
    bendRangeSemis: defineNumber('bendRangeSemis'),
    velocityFallback: z.boolean().catch(true),
    enabledDeviceIds: deviceIdsSchema,
    knownDeviceIds: deviceIdsSchema,
    networkEnabled: z.boolean().catch(false),
  }),
  ui: defineGroup({
    octaveShift: defineNumber('octaveShift'),
    keyboardStartNote: defineNumber('keyboardStartNote'),
    expressionDrawerOpen: z.boolean().catch(false),
  }),
});

type StoredGroups = z.infer<typeof recordSchema>;

/** The fields of the stored record, without its groups. */
export type Settings = StoredGroups['modelParams'] &
  StoredGroups['expression'] &
  StoredGroups['midi'] &
  StoredGroups['ui'] & { reverbSpace: StoredGroups['reverb']['space']; reverbMix: number };

/** Keeps each valid field of `record`, whatever its version, and gives the rest their defaults. */
export function parseSettingsRecord(record: unknown): Settings {
  const { modelParams, expression, reverb, midi, ui } = recordSchema.parse(record);
  const reverbSettings = { reverbSpace: reverb.space, reverbMix: reverb.mix };
  return { ...modelParams, ...expression, ...reverbSettings, ...midi, ...ui };
}

export const DEFAULT_SETTINGS = parseSettingsRecord({});

/** Gives the defaults when `json` is null or malformed. */
export function parseSettings(json: string | null): Settings {
  try {
    return parseSettingsRecord(JSON.parse(json ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function serializeSettings(settings: Settings): string {
  // Each group's schema keeps only its own fields of `settings`.
  const groups = recordSchema.parse({
    modelParams: settings,
    expression: settings,
    reverb: { space: settings.reverbSpace, mix: settings.reverbMix },
    midi: settings,
    ui: settings,
  });
  const updatedAt = new Date().toISOString();
  return JSON.stringify({ version: RECORD_VERSION, ...groups, updatedAt });
}
