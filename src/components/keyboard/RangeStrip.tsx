import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getSpokenNoteName } from '@/src/audio/noteNames';
import { useSetting } from '@/src/context/useSetting';
import { PARAMETERS } from '@/src/settings/parameters';
import { colors } from '@/src/theme';

import { layOutRow, VISIBLE_WHITE_KEY_COUNT } from './keyGeometry';
import {
  FIRST_STRIP_NOTE,
  getStartIndex,
  LAST_STRIP_NOTE,
  START_NOTES,
  VISIBLE_SEMITONE_COUNT,
} from './keyRange';
import { getAdjustmentProps } from '../controls/accessibilityActions';
import { stripStyles } from '../controls/stripStyles';
import { useLayoutSize } from '../controls/useLayoutSize';

const KEY_HEIGHT = 24;
const WINDOW_OUTSET = 4;
const LAST_START_INDEX = START_NOTES.length - 1;
const WHITE_KEY_COUNT = LAST_START_INDEX + VISIBLE_WHITE_KEY_COUNT;

function MiniatureKeys({ width }: { width: number }): ReactNode {
  const keys = layOutRow(FIRST_STRIP_NOTE, LAST_STRIP_NOTE, {
    x: 0,
    y: 0,
    width,
    height: KEY_HEIGHT,
  });
  return keys.map((key) => (
    <View
      key={key.keyNote}
      style={[
        key.isBlack ? styles.blackKey : styles.whiteKey,
        { left: key.x, width: key.width, height: key.height },
      ]}
    />
  ));
}

/** Shows which two octaves are on screen. A drag moves that window, and a tap beside it centers it. */
export function RangeStrip(): ReactNode {
  const [keyboardStartNote, setKeyboardStartNote] = useSetting('keyboardStartNote');
  const [{ width: stripWidth }, handleStripLayout] = useLayoutSize();
  const [{ width }, handleKeysLayout] = useLayoutSize();
  const startIndex = getStartIndex(keyboardStartNote);
  const keyWidth = width / WHITE_KEY_COUNT;

  function setStartIndex(index: number): void {
    setKeyboardStartNote(START_NOTES[clamp(Math.round(index), 0, LAST_START_INDEX)]);
  }

  // In white keys, from the left edge of the window to the finger.
  const grabOffset = useSharedValue(0);
  const convertXToKeys = (x: number): number => {
    'worklet';
    return (x - (stripWidth - width) / 2) / keyWidth;
  };
  const moveWindow = ({ x }: { x: number }): void => {
    'worklet';
    scheduleOnRN(setStartIndex, convertXToKeys(x) - grabOffset.get());
  };
  const gesture = Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => {
      'worklet';
      const offset = convertXToKeys(event.x) - startIndex;
      const isOnWindow = offset >= 0 && offset <= VISIBLE_WHITE_KEY_COUNT;
      grabOffset.set(isOnWindow ? offset : VISIBLE_WHITE_KEY_COUNT / 2);
      moveWindow(event);
    })
    .onUpdate(moveWindow);

  const firstNote = START_NOTES[startIndex];
  const accessibilityProps = getAdjustmentProps({
    label: 'Keyboard range',
    valueText: `${getSpokenNoteName(firstNote)} to ${getSpokenNoteName(firstNote + VISIBLE_SEMITONE_COUNT)}`,
    onStep: (direction) => setStartIndex(startIndex + direction),
    onReset: () => setKeyboardStartNote(PARAMETERS.keyboardStartNote.defaultValue),
  });

  const leftWidth = startIndex * keyWidth;
  const rightWidth = (LAST_START_INDEX - startIndex) * keyWidth;
  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={handleStripLayout} style={stripStyles.strip} {...accessibilityProps}>
        <View onLayout={handleKeysLayout} style={styles.keys}>
          <MiniatureKeys width={width} />
          <View style={[styles.hiddenKeys, { left: 0, width: leftWidth }]} />
          <View style={[styles.hiddenKeys, { right: 0, width: rightWidth }]} />
          <View style={[styles.window, { left: leftWidth, right: rightWidth }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  keys: { flex: 1, height: KEY_HEIGHT },
  whiteKey: {
    position: 'absolute',
    borderRightWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.whiteKeyMiddle,
  },
  blackKey: { position: 'absolute', backgroundColor: colors.blackKeyTop },
  hiddenKeys: {
    position: 'absolute',
    height: KEY_HEIGHT,
    backgroundColor: colors.disabledKeyOverlay,
  },
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    marginVertical: -WINDOW_OUTSET,
    marginHorizontal: -WINDOW_OUTSET / 2,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.accent,
  },
});
