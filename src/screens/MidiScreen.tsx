import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

import { MidiIndicator } from '@/src/components/display/MidiIndicator';
import { BreathSourceSection } from '@/src/components/midi/BreathSourceSection';
import { DevicesSection } from '@/src/components/midi/DevicesSection';
import { InputSection } from '@/src/components/midi/InputSection';
import { MonitorSection } from '@/src/components/midi/MonitorSection';
import { useServices } from '@/src/context/ServicesContext';
import { useEngineSnapshot } from '@/src/context/useEngineSnapshot';

import { ScrollingScreen } from './ScrollingScreen';

export function MidiScreen(): ReactNode {
  const snapshot = useEngineSnapshot();
  useFocusEffect(useServices().monitor.watchMessages);

  return (
    <ScrollingScreen
      accessory={<MidiIndicator label="Activity" snapshot={snapshot} />}
      title="MIDI"
    >
      <>
        <DevicesSection />
        <BreathSourceSection snapshot={snapshot} />
        <InputSection />
      </>
      <MonitorSection snapshot={snapshot} />
    </ScrollingScreen>
  );
}
