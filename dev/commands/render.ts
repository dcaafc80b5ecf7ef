// Plays a MIDI file through the core and writes the sound as a WAV file.
import { DEFAULT_SETTINGS, parseSettingsRecord, type Settings } from '@/src/settings/schema';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { WaveFile } from 'wavefile';

import { buildCore } from '../core/buildCore';
import { DEFAULT_SAMPLE_RATE_HZ } from '../core/loadCore';
import { readMidiFile } from '../render/readMidiFile';
import { renderPerformance } from '../render/renderPerformance';

const USAGE =
  'npm run render -- <input.mid> <output.wav> [--settings <file.json>] [--sample-rate <hz>]';
const MIN_SAMPLE_RATE_HZ = 8000;
const MAX_SAMPLE_RATE_HZ = 192_000;

/** midi-file throws strings, which may quote any bytes of the file. */
function describeError(error: unknown): string {
  return (error instanceof Error ? error.message : String(error)).replace(/[\s\p{Cc}]+/gu, ' ');
}

/** npm runs scripts in the repository root, and keeps the caller's directory in INIT_CWD. */
function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argumentPath);
}

async function loadFile<Content>(
  filePath: string,
  formatName: string,
  parseBytes: (bytes: Uint8Array) => Content,
): Promise<Content> {
  try {
    return parseBytes(await readFile(resolveArgumentPath(filePath)));
  } catch (error) {
    throw new Error(`Cannot read ${filePath} as ${formatName}: ${describeError(error)}`);
  }
}

function parseSettingsFile(bytes: Uint8Array): Settings {
  return parseSettingsRecord(JSON.parse(new TextDecoder().decode(bytes)));
}

function parseSampleRate(text: string): number {
  const sampleRateHz = Number(text);
  const isInRange = sampleRateHz >= MIN_SAMPLE_RATE_HZ && sampleRateHz <= MAX_SAMPLE_RATE_HZ;
  if (!Number.isInteger(sampleRateHz) || !isInRange) {
    const range = `${MIN_SAMPLE_RATE_HZ} to ${MAX_SAMPLE_RATE_HZ}`;
    throw new Error(`--sample-rate must be an integer from ${range}, but is "${text}"`);
  }
  return sampleRateHz;
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      settings: { type: 'string' },
      'sample-rate': { type: 'string', default: String(DEFAULT_SAMPLE_RATE_HZ) },
    },
  });
  if (positionals.length !== 2) {
    throw new Error(`Expected an input path and an output path. Usage: ${USAGE}`);
  }
  const [inputPath, outputPath] = positionals;
  const sampleRateHz = parseSampleRate(values['sample-rate']);
  const performance = await loadFile(inputPath, 'a MIDI file', readMidiFile);
  const settings = values.settings
    ? await loadFile(values.settings, 'JSON settings', parseSettingsFile)
    : DEFAULT_SETTINGS;

  await buildCore();
  const { left, right } = renderPerformance(performance, settings, sampleRateHz);
  const wave = new WaveFile();
  wave.fromScratch(2, sampleRateHz, '32f', [left, right]);
  await writeFile(resolveArgumentPath(outputPath), wave.toBuffer());
}

runCommand().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
