import type { MidiModule, MidiSource } from '@/modules/flute-engine/src/nativeModules';
import type { MidiTransport } from '@/modules/flute-engine/src/types';
import type { MidiMessage } from '@/src/midi/MidiInput';

import { parseHexBytes } from './parseHexBytes';
import type { HostedCore } from '../core/loadCore';

/** `timestamp` is in milliseconds from the start of the script. */
export type ScriptedMessage = Omit<MidiMessage, 'kind'>;

export interface FakeDevice {
  sendMidi: (hexBytes: string) => void;
  playScript: (messages: ScriptedMessage[]) => void;
  unplug: () => void;
}

export interface FakeMidiModule extends MidiModule {
  /** Each call gives a new handle, and the same identity for the same name. */
  plugDevice: (name: string, transport?: MidiTransport) => FakeDevice;
}

/** Stands in for the platform's MIDI service. An open source feeds the core's parser. */
export function createFakeMidiModule(core: HostedCore): FakeMidiModule {
  const sourcesByHandle = new Map<number, MidiSource>();
  const portIdsByHandle = new Map<number, number>();
  const listeners = new Set<() => void>();
  let lastHandle = 0;

  async function closeSource(handle: number): Promise<void> {
    const portId = portIdsByHandle.get(handle);
    if (portId !== undefined) {
      portIdsByHandle.delete(handle);
      core.closeMidiPort(portId);
    }
  }

  function sendBytes(handle: number, bytes: number[]): void {
    const portId = portIdsByHandle.get(handle);
    if (portId !== undefined) {
      core.receiveMidiBytes(portId, bytes);
    }
  }

  function plugDevice(name: string, transport: MidiTransport = 'USB'): FakeDevice {
    const handle = ++lastHandle;
    sourcesByHandle.set(handle, { handle, identity: name, name, transport });
    listeners.forEach((listener) => listener());
    return {
      sendMidi: (hexBytes) => sendBytes(handle, parseHexBytes(hexBytes)),
      playScript: (messages) => {
        for (const { status, channel, data1, data2, timestamp } of messages) {
          setTimeout(() => sendBytes(handle, [status + channel - 1, data1, data2]), timestamp);
        }
      },
      unplug: () => {
        sourcesByHandle.delete(handle);
        void closeSource(handle);
        listeners.forEach((listener) => listener());
      },
    };
  }

  return {
    plugDevice,
    listSources: async () => [...sourcesByHandle.values()],
    openSource: async (handle) => {
      if (!portIdsByHandle.has(handle)) {
        portIdsByHandle.set(handle, core.openMidiPort());
      }
    },
    closeSource,
    addListener: (_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}
