import { getNoteName } from '@/src/audio/noteNames';

import { BEND_CENTER, type MidiMessage, MidiStatus } from './MidiInput';

export interface MessageDescription {
  type: string;
  data: string;
}

const SYSTEM_MESSAGE_NAMES: Record<number, string | undefined> = {
  0xf0: 'Exclusive',
  0xf2: 'Song position',
  0xf3: 'Song select',
  0xf6: 'Tune request',
  0xfa: 'Start',
  0xfb: 'Continue',
  0xfc: 'Stop',
  0xff: 'Reset',
};

/** Returns the text of a monitor row. */
export function describeMessage({ status, data1, data2 }: MidiMessage): MessageDescription {
  switch (status === MidiStatus.NoteOn && data2 === 0 ? MidiStatus.NoteOff : status) {
    case MidiStatus.NoteOn:
      return { type: 'Note on', data: `${getNoteName(data1)} · vel ${data2}` };
    case MidiStatus.NoteOff:
      return { type: 'Note off', data: getNoteName(data1) };
    case MidiStatus.KeyPressure:
      return { type: 'Aftertouch', data: `${getNoteName(data1)} · ${data2}` };
    case MidiStatus.ControlChange:
      return { type: 'Control', data: `CC${data1} · ${data2}` };
    case MidiStatus.ProgramChange:
      return { type: 'Program', data: `${data1}` };
    case MidiStatus.ChannelPressure:
      return { type: 'Aftertouch', data: `${data1}` };
    case MidiStatus.PitchBend: {
      const bend = data2 * 128 + data1 - BEND_CENTER;
      return { type: 'Pitch bend', data: bend > 0 ? `+${bend}` : `${bend}` };
    }
    default:
      return { type: 'System', data: SYSTEM_MESSAGE_NAMES[status] ?? 'Undefined' };
  }
}
