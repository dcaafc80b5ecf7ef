import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { useSetting } from '@/src/context/useSetting';
import { REVERB_CHOICES } from '@/src/settings/reverbSpaces';

import { useVibratoToggle } from './useVibratoToggle';
import { Card } from '../controls/Card';
import { Columns } from '../controls/Columns';
import { OptionPicker } from '../controls/OptionPicker';
import { Slider } from '../controls/Slider';
import { SwitchRow } from '../controls/SwitchRow';
import { BreathMeter } from '../display/BreathMeter';

/** With `snapshot`, as on a tablet, the card also holds blow intensity and the breath meter. */
export function BreathCard({ snapshot }: Partial<SnapshotProps>): ReactNode {
  const [isTouchBreathOn, setTouchBreath] = useSetting('touchBreath');
  const breathiness = <Slider isBreath label="Breathiness" name="breathiness" />;
  return (
    <Card style={styles.card}>
      {snapshot ? (
        <Columns>
          <Slider isBreath label="Blow intensity" name="blowIntensity" />
          {breathiness}
        </Columns>
      ) : (
        breathiness
      )}
      <SwitchRow
        caption="Slide down a held key to blow harder"
        isOn={isTouchBreathOn}
        label="Touch breath"
        onChange={setTouchBreath}
      />
      {snapshot && <BreathMeter snapshot={snapshot} />}
    </Card>
  );
}

export function VibratoCard({ isStacked }: { isStacked?: boolean }): ReactNode {
  const toggle = useVibratoToggle();
  return (
    <Card style={styles.card}>
      <SwitchRow label="Vibrato" {...toggle} />
      <Columns isStacked={isStacked}>
        <Slider isBypassed={!toggle.isOn} label="Depth" name="vibratoDepth" />
        <Slider isBypassed={!toggle.isOn} label="Rate" name="vibratoRateHz" />
      </Columns>
    </Card>
  );
}

export function ReverbCard({ isWide }: { isWide?: boolean }): ReactNode {
  const [space, setSpace] = useSetting('reverbSpace');
  return (
    <Card style={styles.card}>
      <OptionPicker
        accessibilityLabel="Reverb space"
        columnCount={isWide ? 8 : 4}
        onSelect={setSpace}
        options={REVERB_CHOICES}
        selected={space}
      />
      <Slider isBypassed={space === 'Off'} label="Reverb mix" name="reverbMix" />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cards that stand side by side get the same height.
  card: { flexGrow: 1 },
});
