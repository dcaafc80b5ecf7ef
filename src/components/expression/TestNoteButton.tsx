import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/src/context/ServicesContext';
import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { useIsAudioRunning } from '@/src/context/useIsAudioRunning';

import { Button } from '../controls/Button';

/** C5. */
const DEFAULT_NOTE = 72;
const VELOCITY = 100;

/** Holds the last played note until it is tapped again or its screen is left. */
export function TestNoteButton({ snapshot }: SnapshotProps): ReactNode {
  const { noteOn, noteOff, getSnapshot } = useServices().audioEngine;
  const [isOn, setIsOn] = useState(false);
  const isFocused = useIsFocused();
  const isAudioRunning = useIsAudioRunning();
  if (isOn && !(isFocused && isAudioRunning)) {
    setIsOn(false);
  }

  useEffect(() => {
    if (!isOn) {
      return;
    }
    const lastNote = getSnapshot().note;
    const note = lastNote < 0 ? DEFAULT_NOTE : lastNote;
    noteOn(note, VELOCITY);
    return () => noteOff(note);
  }, [isOn, noteOn, noteOff, getSnapshot]);

  // A MIDI panic message also ends the note.
  useAnimatedReaction(
    () => {
      'worklet';
      return snapshot.get().heldNotes.length > 0;
    },
    (isHeld, wasHeld) => {
      'worklet';
      if (isOn && wasHeld && !isHeld) {
        scheduleOnRN(setIsOn, false);
      }
    },
  );

  return (
    <Button
      accessibilityRole="switch"
      aria-checked={isOn}
      icon={isOn ? 'stop' : 'play'}
      label="Test note"
      onPress={() => setIsOn(!isOn)}
      variant={isOn ? 'selected' : 'regular'}
    />
  );
}
