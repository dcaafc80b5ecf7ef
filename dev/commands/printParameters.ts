// Prints the engine's default parameters as "name value" lines, for the native tests to read.
import { applySettings } from '@/src/audio/engineParameters';
import { DEFAULT_SETTINGS } from '@/src/settings/schema';

applySettings({ setParam: (name, value) => console.log(`${name} ${value}`) }, DEFAULT_SETTINGS);
