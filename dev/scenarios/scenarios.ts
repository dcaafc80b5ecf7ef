import type { StandIns } from '../createStandIns';
import { createWindPhrase, WIND_PHRASE_PERIOD_MS } from './windPhrase';
import { installFakeScanner } from '../midi/installFakeScanner';
import { createMemoryStorage } from '../storage/createMemoryStorage';

/** Long enough for the app to have started audio and opened the devices. */
const START_DELAY_MS = 500;
const RETRY_DURATION_MS = 1500;

function playWindController({ midiModule }: StandIns): void {
  const device = midiModule.plugDevice('Wind Controller');
  const playPhrase = (): void => device.playScript(createWindPhrase());
  setTimeout(() => {
    playPhrase();
    setInterval(playPhrase, WIND_PHRASE_PERIOD_MS);
  }, START_DELAY_MS);
}

/** Each prepares the stand-ins before the app starts. docs/development.md describes them. */
export const SCENARIOS: Record<string, (standIns: StandIns) => void> = {
  'audio-unavailable': ({ audioEngine }) => {
    audioEngine.activateSession = async () => {
      audioEngine.activateSession = () =>
        new Promise((resolve) => setTimeout(resolve, RETRY_DURATION_MS));
      throw new Error('Another app holds the audio session');
    };
  },

  'audio-interrupted': ({ audioEngine }) => {
    setTimeout(() => audioEngine.emitState('idle'), START_DELAY_MS);
  },

  error: ({ audioEngine }) => {
    const { getSnapshot } = audioEngine;
    audioEngine.getSnapshot = () => {
      throw new Error('The "error" scenario made getSnapshot throw');
    };
    window.addEventListener('pointerdown', () => (audioEngine.getSnapshot = getSnapshot));
  },

  'wind-controller': playWindController,

  'channel-filter': (standIns) => {
    standIns.storage = createMemoryStorage({ midi: { channel: 3 } });
    playWindController(standIns);
  },

  'waiting-for-breath': (standIns) => {
    standIns.storage = createMemoryStorage({ midi: { velocityFallback: false } });
    const device = standIns.midiModule.plugDevice('Stage Keyboard');
    setTimeout(() => device.sendMidi('90 43 64'), START_DELAY_MS);
  },

  devices: ({ midiModule }) => {
    midiModule.plugDevice('Wind Controller');
    midiModule.plugDevice('Eighty-Eight Key Hammer Action Stage Keyboard Port 1');
    const device = midiModule.plugDevice('Pocket Sax', 'Bluetooth');
    setTimeout(device.unplug, START_DELAY_MS);
  },

  'device-busy': ({ midiModule }) => {
    midiModule.plugDevice('Wind Controller');
    midiModule.openSource = () => Promise.reject(new Error('The port is busy'));
  },

  'midi-unavailable': ({ midiModule }) => {
    midiModule.listSources = () => Promise.reject(new Error('The MIDI server did not start'));
  },

  'model-reset': ({ audioEngine, midiModule }) => {
    const device = midiModule.plugDevice('Stage Keyboard');
    setTimeout(() => {
      audioEngine.setParam('noiseGain', NaN);
      device.sendMidi('90 43 64');
      setTimeout(() => audioEngine.emitState('routeChanged'), START_DELAY_MS);
    }, START_DELAY_MS);
  },

  'bluetooth-denied': ({ midiInput }) => {
    midiInput.permissionState = 'denied';
  },

  'scan-results': (standIns) =>
    installFakeScanner(standIns, {
      peripheralNames: ['Wireless Whistle', 'Pocket Sax'],
      unreachableName: 'Pocket Sax',
    }),
  'scan-none-found': (standIns) => installFakeScanner(standIns, {}),
  'scan-bluetooth-off': (standIns) => installFakeScanner(standIns, { startResult: 'bluetoothOff' }),
  'scan-location-off': (standIns) => installFakeScanner(standIns, { startResult: 'locationOff' }),
};
