import { BEND_CENTER, MidiStatus } from '@/src/midi/MidiInput';
import { type MidiData, type MidiEvent, parseMidi } from 'midi-file';

export interface TimedBytes {
  timeSec: number;
  bytes: number[];
}

export interface MidiPerformance {
  /** In time order. */
  messages: TimedBytes[];
  durationSec: number;
}

const DEFAULT_MICROSECONDS_PER_BEAT = 500_000;

/** Returns the bytes that a cable would carry, which are none for a meta event. */
function encodeEvent(event: MidiEvent): number[] {
  switch (event.type) {
    case 'noteOff':
      return [MidiStatus.NoteOff | event.channel, event.noteNumber, event.velocity];
    case 'noteOn':
      return [MidiStatus.NoteOn | event.channel, event.noteNumber, event.velocity];
    case 'noteAftertouch':
      return [MidiStatus.KeyPressure | event.channel, event.noteNumber, event.amount];
    case 'controller':
      return [MidiStatus.ControlChange | event.channel, event.controllerType, event.value];
    case 'programChange':
      return [MidiStatus.ProgramChange | event.channel, event.programNumber];
    case 'channelAftertouch':
      return [MidiStatus.ChannelPressure | event.channel, event.amount];
    case 'pitchBend': {
      const bendValue = event.value + BEND_CENTER;
      return [MidiStatus.PitchBend | event.channel, bendValue & 0x7f, bendValue >> 7];
    }
    case 'sysEx':
      return [0xf0, ...Array.from(event.data)];
    // An F7 event holds raw bytes.
    case 'endSysEx':
      return Array.from(event.data);
    default:
      return [];
  }
}

function parseCompleteFile(fileBytes: Uint8Array): MidiData {
  const midi = parseMidi(fileBytes);
  // The parser reads past the end of a truncated file without complaint.
  const trackIndex = midi.tracks.findIndex((track) => track.at(-1)?.type !== 'endOfTrack');
  if (trackIndex >= 0) {
    throw new Error(`track ${trackIndex + 1} is cut off before its End of Track event`);
  }
  if (midi.tracks.length < midi.header.numTracks) {
    throw new Error(
      `it has ${midi.tracks.length} of the ${midi.header.numTracks} tracks that its header declares`,
    );
  }
  return midi;
}

function computeTickSec({ header }: MidiData, microsecondsPerBeat: number): number {
  if (header.ticksPerBeat) {
    return microsecondsPerBeat / 1e6 / header.ticksPerBeat;
  }
  if (header.framesPerSecond && header.ticksPerFrame) {
    const framesPerSecond = header.framesPerSecond === 29 ? 29.97 : header.framesPerSecond;
    return 1 / (framesPerSecond * header.ticksPerFrame);
  }
  throw new Error('its time division is 0');
}

/** Merges the tracks of a Standard MIDI File. Throws when the file is malformed. */
export function readMidiFile(fileBytes: Uint8Array): MidiPerformance {
  const midi = parseCompleteFile(fileBytes);
  const events = midi.tracks
    .flatMap((track) => {
      let tick = 0;
      return track.map((event) => ({ tick: (tick += event.deltaTime), event }));
    })
    .sort((first, second) => first.tick - second.tick);

  const messages: TimedBytes[] = [];
  let tickSec = computeTickSec(midi, DEFAULT_MICROSECONDS_PER_BEAT);
  let timeSec = 0;
  let previousTick = 0;
  for (const { tick, event } of events) {
    timeSec += (tick - previousTick) * tickSec;
    previousTick = tick;
    if (event.type === 'setTempo') {
      tickSec = computeTickSec(midi, event.microsecondsPerBeat);
    }
    messages.push({ timeSec, bytes: encodeEvent(event) });
  }
  return { messages, durationSec: timeSec };
}
