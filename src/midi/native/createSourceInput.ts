import type { MidiModule, MidiSource } from '@/modules/flute-engine/src/nativeModules';
import type { EngineBindings } from '@/modules/flute-engine/src/types';

import type { MidiDevice, MidiInput } from '../MidiInput';
import { pollMonitor } from '../pollMonitor';

type SourceInput = Pick<MidiInput, 'listDevices' | 'onDevices' | 'setDeviceEnabled' | 'onMessage'>;

type IdentifiedSource = MidiSource & { id: string };

/** A source keeps its id while it is connected. The second of two identical ones gets "#2". */
function assignDeviceIds(sources: MidiSource[], previous: IdentifiedSource[]): IdentifiedSource[] {
  const identified = previous.filter(({ handle }) =>
    sources.some((source) => source.handle === handle),
  );
  const isIdTaken = (id: string): boolean => identified.some((source) => source.id === id);
  const newSources = sources.filter(
    ({ handle }) => !previous.some((source) => source.handle === handle),
  );
  for (const source of newSources) {
    let id = source.identity;
    for (let ordinal = 2; isIdTaken(id); ordinal++) {
      id = `${source.identity}#${ordinal}`;
    }
    identified.push({ ...source, id });
  }
  return identified;
}

/** The part of `MidiInput` that is the same on iOS and Android. */
export function createSourceInput(midiModule: MidiModule, bindings: EngineBindings): SourceInput {
  let sources: IdentifiedSource[] = [];

  async function listDevices(): Promise<MidiDevice[]> {
    const connectedSources = await midiModule.listSources();
    sources = assignDeviceIds(connectedSources, sources);
    return sources.map(({ id, name, transport }) => ({
      id,
      name: name || 'MIDI device',
      transport,
      connected: true,
    }));
  }

  return {
    listDevices,
    onDevices: (listener) => {
      const subscription = midiModule.addListener('onSourcesChanged', async () =>
        listener(await listDevices()),
      );
      return () => subscription.remove();
    },
    setDeviceEnabled: async (deviceId, enabled) => {
      const source = sources.find(({ id }) => id === deviceId);
      if (source) {
        await (enabled
          ? midiModule.openSource(source.handle)
          : midiModule.closeSource(source.handle));
      }
    },
    onMessage: (listener) => pollMonitor(bindings.drainMonitor, listener),
  };
}
