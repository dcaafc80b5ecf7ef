import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import {
  loadAudioModule,
  loadEngineBindings,
  loadMidiModule,
} from './modules/flute-engine/src/nativeModules';
import { createNativeAudioEngine } from './src/audio/createNativeAudioEngine';
import { createApp } from './src/createApp';
import { createAndroidMidiInput } from './src/midi/native/createAndroidMidiInput';
import { createIosMidiInput } from './src/midi/native/createIosMidiInput';

const bindings = loadEngineBindings();

registerRootComponent(
  createApp({
    audioEngine: createNativeAudioEngine(loadAudioModule(), bindings),
    midiInput:
      Platform.OS === 'ios'
        ? createIosMidiInput(loadMidiModule(), bindings)
        : createAndroidMidiInput(loadMidiModule(), bindings),
    storage: AsyncStorage,
  }),
);
