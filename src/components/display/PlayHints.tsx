import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { BreathOrigin, type EngineSnapshot } from '@/modules/flute-engine/src/types';
import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { useBreathController, useSetting } from '@/src/context/useSetting';
import { getBreathSourceName } from '@/src/settings/breathSources';
import { colors } from '@/src/theme';

import { Hint } from './Hint';

interface PlayHintsProps extends SnapshotProps {
  style?: StyleProp<ViewStyle>;
}

function isBeforeFirstNote({ note }: EngineSnapshot): boolean {
  'worklet';
  return note < 0;
}

function isWaitingForBreath({ heldNotes, breathOrigin }: EngineSnapshot): boolean {
  'worklet';
  return heldNotes.length > 0 && breathOrigin === BreathOrigin.None;
}

/** Tells how to play, until the first note, and why a held note is silent. */
export function PlayHints(hintProps: PlayHintsProps): ReactNode {
  const [isTouchBreathOn] = useSetting('touchBreath');
  const [breathSource] = useSetting('breathSource');
  const breathController = useBreathController();
  const sourceName =
    breathSource === 'Custom' ? `CC${breathController}` : getBreathSourceName(breathSource);

  return (
    <>
      <Hint
        {...hintProps}
        icon="gesture-swipe-down"
        iconColor={colors.accent}
        isVisible={isBeforeFirstNote}
        text={`Hold a key. ${isTouchBreathOn ? 'Slide down to blow harder.' : 'Lower down is louder.'}`}
      />
      <Hint
        {...hintProps}
        icon="weather-windy"
        iconColor={colors.breath}
        isVisible={isWaitingForBreath}
        text={`Waiting for breath on ${sourceName}`}
      />
    </>
  );
}
