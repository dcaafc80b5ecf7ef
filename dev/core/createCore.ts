import { applySettings } from '@/src/audio/engineParameters';
import { DEFAULT_SETTINGS, type Settings } from '@/src/settings/schema';
import { readFileSync } from 'node:fs';

import { CORE_WASM_PATH } from './buildCore';
import { type Core, DEFAULT_SAMPLE_RATE_HZ, loadCore } from './loadCore';

let compiledModule: WebAssembly.Module | undefined;

/** Creates an engine in Node, from the output of `buildCore`, with no parameter set. */
export function createCore(): Core {
  compiledModule ??= new WebAssembly.Module(readFileSync(CORE_WASM_PATH));
  return loadCore(compiledModule);
}

/** Creates an engine that is ready to render, with the app's defaults and then `settings`. */
export function createRunningCore(
  settings: Partial<Settings> = {},
  sampleRateHz: number = DEFAULT_SAMPLE_RATE_HZ,
): Core {
  const core = createCore();
  applySettings(core, { ...DEFAULT_SETTINGS, ...settings });
  core.prepareAudio(sampleRateHz);
  return core;
}
