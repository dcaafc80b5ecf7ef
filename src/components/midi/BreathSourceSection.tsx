import type { ReactNode } from 'react';

import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { useSetting } from '@/src/context/useSetting';
import { BREATH_SOURCES, getBreathSourceName } from '@/src/settings/breathSources';

import { CustomControllerRow } from './CustomControllerRow';
import { Card } from '../controls/Card';
import { OptionPicker } from '../controls/OptionPicker';
import { Section } from '../controls/Section';
import { SwitchRow } from '../controls/SwitchRow';
import { BreathMeter } from '../display/BreathMeter';

export function BreathSourceSection({ snapshot }: SnapshotProps): ReactNode {
  const [breathSource, setBreathSource] = useSetting('breathSource');
  const [isFallbackOn, setFallbackOn] = useSetting('velocityFallback');
  return (
    <Section title="Breath source">
      <Card>
        <OptionPicker
          accessibilityLabel="Breath source"
          columnCount={3}
          getLabel={getBreathSourceName}
          onSelect={setBreathSource}
          options={BREATH_SOURCES}
          selected={breathSource}
        />
        {breathSource === 'Custom' && <CustomControllerRow />}
        <BreathMeter snapshot={snapshot} />
        <SwitchRow
          caption="Use key velocity when no breath arrives"
          isOn={isFallbackOn}
          label="Velocity fallback"
          onChange={setFallbackOn}
        />
      </Card>
    </Section>
  );
}
