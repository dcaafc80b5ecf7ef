import { writeMidi } from 'midi-file';

import { readMidiFile } from '../readMidiFile';

const NOTE_ON = { type: 'noteOn', channel: 0, noteNumber: 69, velocity: 100 };

function createFile(tracks, division = { ticksPerBeat: 480 }) {
  const endedTracks = tracks.map((track) => [...track, { deltaTime: 0, type: 'endOfTrack' }]);
  return Uint8Array.from(writeMidi({ header: { format: 1, ...division }, tracks: endedTracks }));
}

const readMessages = (file) => readMidiFile(file).messages.filter(({ bytes }) => bytes.length > 0);

test('a tempo change in one track times the notes of another', () => {
  const file = createFile([
    [{ deltaTime: 480, type: 'setTempo', microsecondsPerBeat: 1_000_000 }],
    [{ ...NOTE_ON, deltaTime: 960 }],
  ]);

  expect(readMessages(file)).toEqual([{ timeSec: 1.5, bytes: [0x90, 69, 100] }]);
});

test('an SMPTE time division counts frames', () => {
  const file = createFile([[{ ...NOTE_ON, deltaTime: 500 }]], {
    framesPerSecond: 25,
    ticksPerFrame: 40,
  });

  expect(readMessages(file)[0].timeSec).toBe(0.5);
});

test('an F7 event is passed on as raw bytes', () => {
  const file = createFile([[{ deltaTime: 0, type: 'endSysEx', data: [0x90, 0xf8, 60] }]]);

  expect(readMessages(file)[0].bytes).toEqual([0x90, 0xf8, 60]);
});

test('pitch bend keeps its 14 bits', () => {
  const file = createFile([[{ deltaTime: 0, type: 'pitchBend', channel: 2, value: 8191 }]]);

  expect(readMessages(file)[0].bytes).toEqual([0xe2, 0x7f, 0x7f]);
});

test('a truncated file is an error', () => {
  const file = createFile([[{ ...NOTE_ON, deltaTime: 0 }]]);

  expect(() => readMidiFile(file.slice(0, -4))).toThrow('track 1 is cut off');
});

test('a file that lacks a whole track is an error', () => {
  const file = createFile([[{ ...NOTE_ON, deltaTime: 0 }], []]);

  expect(() => readMidiFile(file.slice(0, -12))).toThrow('it has 1 of the 2 tracks');
});
