import type { EngineCommands, ParameterName } from '@/modules/flute-engine/src/types';
import { getBreathController } from '@/src/settings/breathSources';
import { SLIDER_PARAMETER_NAMES } from '@/src/settings/parameters';
import { REVERB_SPACES } from '@/src/settings/reverbSpaces';
import type { Settings } from '@/src/settings/schema';

function getEngineParameters(settings: Settings): Map<ParameterName, number> {
  const parameters = new Map<ParameterName, number>([
    ...SLIDER_PARAMETER_NAMES.map((name) => [name, settings[name]] as const),
    ['vibratoOn', Number(settings.vibratoOn)],
    ['touchBreath', Number(settings.touchBreath)],
    ['midiChannel', settings.channel],
    ['breathController', getBreathController(settings)],
    ['bendRangeSemis', settings.bendRangeSemis],
    ['velocityFallback', Number(settings.velocityFallback)],
  ]);
  if (settings.reverbSpace !== 'Off') {
    const space = REVERB_SPACES[settings.reverbSpace];
    parameters.set('reverbDecaySec', space.decaySec);
    parameters.set('reverbDamping', space.damping);
    parameters.set('reverbPreDelayMs', space.preDelayMs);
  }
  parameters.set('reverbOn', Number(settings.reverbSpace !== 'Off'));
  return parameters;
}

/** Sends the parameters that differ from `previousSettings`, or all of them without it. */
export function applySettings(
  engine: Pick<EngineCommands, 'setParam'>,
  settings: Settings,
  previousSettings?: Settings,
): void {
  const previousParameters = previousSettings && getEngineParameters(previousSettings);
  for (const [name, value] of getEngineParameters(settings)) {
    if (value !== previousParameters?.get(name)) {
      engine.setParam(name, value);
    }
  }
}
