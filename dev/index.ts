// The dev entry: the app in a browser, with stand-ins for the phone's services.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { createBrowserCore } from './audio/createBrowserCore';
import { createStandIns, type StandIns } from './createStandIns';
import { SCENARIOS } from './scenarios/scenarios';

function applyScenario(standIns: StandIns): void {
  const name = new URLSearchParams(window.location.search).get('scenario');
  if (name === null) {
    return;
  }
  if (!(name in SCENARIOS)) {
    throw new Error(`Unknown scenario "${name}". Use one of: ${Object.keys(SCENARIOS).join(', ')}`);
  }
  SCENARIOS[name](standIns);
}

async function startApp(): Promise<void> {
  const [core] = await Promise.all([
    createBrowserCore(),
    LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' }),
  ]);
  // Skia reads CanvasKit when it is first imported, so the app loads only now.
  const { createApp }: typeof import('../src/createApp') = require('../src/createApp');
  const standIns = createStandIns(core, AsyncStorage);
  applyScenario(standIns);
  registerRootComponent(createApp(standIns));
}

void startApp();
