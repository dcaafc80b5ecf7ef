import type { ReactNode } from 'react';

import { Card } from '../controls/Card';
import { Section } from '../controls/Section';
import { Slider, type SliderProps } from '../controls/Slider';
import { SwitchRow } from '../controls/SwitchRow';
import { useVibratoToggle } from '../expression/useVibratoToggle';

function SoundSlider(props: SliderProps): ReactNode {
  return <Slider hasLongPressReset {...props} />;
}

export function JetSection(): ReactNode {
  return (
    <Section title="Jet">
      <Card>
        <SoundSlider
          caption="Lips to edge. Shorter sounds brighter."
          label="Jet ratio"
          name="jetRatio"
        />
        <SoundSlider
          caption="How strongly the tube steers the air jet."
          label="Jet reflection"
          name="jetReflection"
        />
      </Card>
    </Section>
  );
}

export function BoreSection(): ReactNode {
  return (
    <Section title="Bore">
      <Card>
        <SoundSlider
          caption="Echo from the far end. Below 0 is hollow."
          label="End reflection"
          name="endReflection"
        />
        <SoundSlider
          caption="Loss along the tube. Higher is darker."
          label="Loop damping"
          name="loopDamping"
        />
      </Card>
    </Section>
  );
}

export function ExcitationSection(): ReactNode {
  return (
    <Section title="Excitation">
      <Card>
        <SoundSlider
          caption="Air noise, scaled by Breathiness."
          isBreath
          label="Noise gain"
          name="noiseGain"
        />
        <SoundSlider
          caption="How long a note takes to speak fully."
          label="Attack time"
          name="attackMs"
        />
        <SoundSlider
          caption="How long a note takes to fade."
          label="Release time"
          name="releaseMs"
        />
      </Card>
    </Section>
  );
}

export function VibratoSection(): ReactNode {
  const toggle = useVibratoToggle();
  return (
    <Section title="Vibrato">
      <Card>
        <SwitchRow caption="The same vibrato as on Play." label="Vibrato" {...toggle} />
        <SoundSlider
          caption="How fast breath and pitch swing."
          isBypassed={!toggle.isOn}
          label="Vibrato rate"
          name="vibratoRateHz"
        />
        <SoundSlider
          caption="How far they swing, up to ±20 cents."
          isBypassed={!toggle.isOn}
          label="Vibrato depth"
          name="vibratoDepth"
        />
      </Card>
    </Section>
  );
}

export function OutputSection(): ReactNode {
  return (
    <Section title="Output">
      <Card>
        <SoundSlider
          caption="The level of the flute and its reverb."
          label="Master gain"
          name="masterGain"
        />
      </Card>
    </Section>
  );
}
