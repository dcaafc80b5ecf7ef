import * as fc from 'fast-check';

import { settingsArbitrary } from '@/dev/testing/settingsArbitrary';

import { PARAMETERS } from '../parameters';
import { DEFAULT_SETTINGS, parseSettings, serializeSettings } from '../schema';
import recordVersion1 from './recordVersion1.json';

const loadRecord = (record) => parseSettings(JSON.stringify(record));
const DEFAULT_RECORD = JSON.parse(serializeSettings(DEFAULT_SETTINGS));

test('the default record has the documented groups and values', () => {
  expect(DEFAULT_RECORD).toEqual({
    version: 1,
    modelParams: {
      jetRatio: 0.32,
      jetReflection: 0.5,
      endReflection: 0.5,
      loopDamping: 0.35,
      noiseGain: 0.15,
      attackMs: 40,
      releaseMs: 120,
      masterGain: 0.8,
    },
    expression: {
      blowIntensity: 0.7,
      breathiness: 0.2,
      vibratoOn: false,
      vibratoRateHz: 5,
      vibratoDepth: 0.1,
      touchBreath: true,
    },
    reverb: { space: 'Room', mix: 0.25 },
    midi: {
      channel: 0,
      breathSource: 'CC2',
      customCC: 11,
      bendRangeSemis: 2,
      velocityFallback: true,
      enabledDeviceIds: [],
      knownDeviceIds: [],
      networkEnabled: false,
    },
    ui: { octaveShift: 0, keyboardStartNote: 60, expressionDrawerOpen: false },
    updatedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
  });
});

test('a record of format version 1 loads with every field', () => {
  const rewrittenRecord = JSON.parse(serializeSettings(loadRecord(recordVersion1)));

  expect(rewrittenRecord).toEqual({ ...recordVersion1, updatedAt: expect.any(String) });
});

test.each([
  ['a wrong type', { modelParams: { jetRatio: 'x' } }],
  ['an out-of-range number', { modelParams: { jetRatio: 0.61 }, midi: { customCC: 120 } }],
  ['a fraction in an integer field', { modelParams: { attackMs: 12.5 } }],
  ['an unknown choice', { reverb: { space: 'Stadium' } }],
  ['a null group', { midi: null }],
  ['a group that is an array', { ui: [1] }],
  ['unknown keys', { theme: 'light', reverb: { width: 1 } }],
  ['an older version', { version: 0 }],
  ['a newer version', { version: 7 }],
])('%s leaves the valid fields intact', (_, fields) => {
  const settings = loadRecord({ ...fields, expression: { breathiness: 0.9 } });

  expect(settings).toEqual({ ...DEFAULT_SETTINGS, breathiness: 0.9 });
});

test('an invalid device id leaves the others intact', () => {
  expect(loadRecord({ midi: { enabledDeviceIds: ['a', 7, 'b'] } }).enabledDeviceIds).toEqual([
    'a',
    'b',
  ]);
});

test.each([null, '', '{"modelParams":{"jetRa', '[]', '"text"', '7', 'null'])(
  '%j gives the defaults',
  (json) => {
    expect(parseSettings(json)).toEqual(DEFAULT_SETTINGS);
  },
);

test('any JSON loads as valid settings', () => {
  const replaceAnyPart = (value) =>
    value?.constructor === Object
      ? fc.oneof(fc.jsonValue(), {
          weight: 5,
          arbitrary: fc.record(
            Object.fromEntries(
              Object.entries(value).map(([key, child]) => [key, replaceAnyPart(child)]),
            ),
          ),
        })
      : fc.jsonValue({ maxDepth: 1 });

  const property = fc.property(replaceAnyPart(DEFAULT_RECORD), (record) => {
    const settings = loadRecord(record);

    const listTypes = (values) =>
      Object.entries(values).map(([name, value]) => [name, typeof value]);
    const isInvalid = ([name, { min, max, step }]) =>
      settings[name] < min ||
      settings[name] > max ||
      (step === 1 && !Number.isInteger(settings[name]));
    expect(listTypes(settings)).toEqual(listTypes(DEFAULT_SETTINGS));
    expect(Object.entries(PARAMETERS).filter(isInvalid)).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('valid settings survive a save and a load unchanged', () => {
  const property = fc.property(settingsArbitrary, (settings) => {
    expect(parseSettings(serializeSettings(settings))).toEqual(settings);
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
