import type { ReactNode } from 'react';

import { type EngineSnapshot, VoiceState } from '@/modules/flute-engine/src/types';
import { BoreView } from '@/src/components/display/bore/BoreView';
import { Hint } from '@/src/components/display/Hint';
import { TestNoteButton } from '@/src/components/expression/TestNoteButton';
import { ResetFooter } from '@/src/components/sound/ResetFooter';
import {
  BoreSection,
  ExcitationSection,
  JetSection,
  OutputSection,
  VibratoSection,
} from '@/src/components/sound/SoundSections';
import { useEngineSnapshot } from '@/src/context/useEngineSnapshot';
import { colors } from '@/src/theme';

import { ScrollingScreen } from './ScrollingScreen';
import { useScreenFrame } from './useScreenFrame';

function isIdle({ voiceState }: EngineSnapshot): boolean {
  'worklet';
  return voiceState === VoiceState.Idle;
}

export function SoundScreen(): ReactNode {
  const snapshot = useEngineSnapshot();
  const { boreHeight } = useScreenFrame();
  const boreView = (
    <BoreView height={boreHeight} snapshot={snapshot}>
      <Hint
        icon="ear-hearing"
        iconColor={colors.accent}
        isVisible={isIdle}
        snapshot={snapshot}
        text="Tap Test note to hear as you edit."
      />
    </BoreView>
  );

  return (
    <ScrollingScreen
      accessory={<TestNoteButton snapshot={snapshot} />}
      pinned={boreView}
      title="Sound"
    >
      <>
        <JetSection />
        <BoreSection />
        <ExcitationSection />
      </>
      <>
        <VibratoSection />
        <OutputSection />
        <ResetFooter />
      </>
    </ScrollingScreen>
  );
}
