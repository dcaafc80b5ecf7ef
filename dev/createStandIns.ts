import type { PlatformServices } from '@/src/context/startServices';
import type { SettingsStorage } from '@/src/settings/persistence';

import { createFakeAudioEngine, type FakeAudioEngine } from './audio/createFakeAudioEngine';
import type { HostedCore } from './core/loadCore';
import { createFakeMidiInput, type FakeMidiInput } from './midi/createFakeMidiInput';
import { createFakeMidiModule, type FakeMidiModule } from './midi/createFakeMidiModule';

export interface StandIns extends PlatformServices {
  audioEngine: FakeAudioEngine;
  midiInput: FakeMidiInput;
  midiModule: FakeMidiModule;
}

/** The services that the dev entry and the screen tests hand to `createApp`. */
export function createStandIns(core: HostedCore, storage: SettingsStorage): StandIns {
  const midiModule = createFakeMidiModule(core);
  return {
    audioEngine: createFakeAudioEngine(core),
    midiInput: createFakeMidiInput(midiModule, core),
    midiModule,
    storage,
  };
}
