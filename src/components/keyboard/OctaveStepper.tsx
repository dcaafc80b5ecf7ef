import type { ReactNode } from 'react';

import { useSetting } from '@/src/context/useSetting';
import { PARAMETERS } from '@/src/settings/parameters';
import { formatValue } from '@/src/settings/parameterScale';
import { colors } from '@/src/theme';

import { AppText } from '../controls/AppText';
import { Stepper } from '../controls/Stepper';

export function OctaveStepper(): ReactNode {
  const [octaveShift, setOctaveShift] = useSetting('octaveShift');
  return (
    <Stepper
      label="Octave"
      onChange={setOctaveShift}
      parameter={PARAMETERS.octaveShift}
      value={octaveShift}
    >
      <AppText color={octaveShift === 0 ? undefined : colors.accent} variant="value">
        {formatValue(PARAMETERS.octaveShift, octaveShift)}
      </AppText>
      <AppText variant="label">Oct</AppText>
    </Stepper>
  );
}
