import { writeMidi } from 'midi-file';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';

import { measureFrequencyHz } from '../../analysis/spectrum';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'chiff-render-'));
  const track = [
    { deltaTime: 0, type: 'pitchBend', channel: 0, value: -8192 },
    { deltaTime: 97, type: 'noteOn', channel: 0, noteNumber: 69, velocity: 100 },
    { deltaTime: 863, type: 'noteOff', channel: 0, noteNumber: 69, velocity: 0 },
    { deltaTime: 0, type: 'endOfTrack' },
  ];
  const bytes = writeMidi({ header: { format: 0, ticksPerBeat: 480 }, tracks: [track] });
  writeFileSync(path.join(directory, 'input.mid'), Uint8Array.from(bytes));
  writeFileSync(path.join(directory, 'text.txt'), 'two\nlines');
});

afterEach(() => rmSync(directory, { recursive: true }));

function runRender(inputPath, ...options) {
  const commandArguments = [
    '--import',
    'tsx',
    'dev/commands/render.ts',
    inputPath,
    'output.wav',
    ...options,
  ];
  return spawnSync(process.execPath, commandArguments, {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });
}

function readOutput() {
  const wave = new WaveFile(readFileSync(path.join(directory, 'output.wav')));
  return { format: wave.fmt, left: wave.getSamples(false, Float32Array)[0] };
}

test('writes 48 kHz float stereo until 3 s after the track ends', () => {
  runRender('input.mid');

  const { format, left } = readOutput();
  expect(format).toMatchObject({ audioFormat: 3, numChannels: 2, sampleRate: 48_000 });
  expect(left).toHaveLength(192_000);
});

test('starts a note one frame after its event', () => {
  runRender('input.mid');

  expect(readOutput().left.findIndex((sample) => Math.abs(sample) > 1e-9)).toBe(4851);
});

test('applies the settings file at the given sample rate', () => {
  writeFileSync(path.join(directory, 'settings.json'), '{"midi":{"bendRangeSemis":12}}');

  runRender('input.mid', '--settings', 'settings.json', '--sample-rate', '16000');

  expect(measureFrequencyHz(readOutput().left.subarray(0, 16_000), 16_000)).toBeCloseTo(220, 0);
});

test.each([
  [['missing.mid'], /^Cannot read missing\.mid .*no such file.*\n$/],
  [['text.txt'], /^Cannot read text\.txt as a MIDI file: .*\n$/],
  [['input.mid', '--settings', 'text.txt'], /^Cannot read text\.txt as JSON settings: .*\n$/],
  [['input.mid', '--sample-rate', '44.1'], /^--sample-rate must be an integer .*\n$/],
])('%j prints one line with the cause and writes nothing', (commandArguments, expectedLine) => {
  const { status, stderr } = runRender(...commandArguments);

  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringMatching(expectedLine) });
  expect(existsSync(path.join(directory, 'output.wav'))).toBe(false);
});
