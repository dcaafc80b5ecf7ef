import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getNoteName, getSpokenNoteName } from '@/src/audio/noteNames';
import { useServices } from '@/src/context/ServicesContext';
import { colors, spacing } from '@/src/theme';

import { FULL_LEVEL_HEIGHT_RATIO, type Key } from './keyGeometry';
import type { KeyLighting } from './keyLighting';
import { getActivationProps } from '../controls/accessibilityActions';
import { AppText } from '../controls/AppText';

const WHITE_KEY_GAP = 2;
const HELD_KEY_OPACITY = 0.75;

/** What a screen reader's double tap plays. */
const SHORT_NOTE_VELOCITY = 100;
const SHORT_NOTE_MS = 500;

interface PianoKeyProps {
  pianoKey: Key;
  lighting: DerivedValue<KeyLighting>;
}

function KeyLabel({ note }: { note: number }): ReactNode {
  return (
    <AppText
      allowFontScaling={false}
      color={colors.textOnKey}
      style={styles.label}
      variant="smallValue"
    >
      {getNoteName(note)}
    </AppText>
  );
}

export function PianoKey({ pianoKey, lighting }: PianoKeyProps): ReactNode {
  const { noteOn, noteOff } = useServices().audioEngine;
  const { note, isBlack, isPlayable, x, y, width, height, testID } = pianoKey;

  const lightStyle = useAnimatedStyle(() => {
    'worklet';
    const { heldNotes, soundingNote } = lighting.get();
    const heldOpacity = note === soundingNote ? 1 : HELD_KEY_OPACITY;
    return { opacity: heldNotes.includes(note) ? heldOpacity : 0 };
  });
  const fillStyle = useAnimatedStyle(() => {
    'worklet';
    const { soundingNote, breath } = lighting.get();
    const fillRatio = note === soundingNote ? FULL_LEVEL_HEIGHT_RATIO * breath : 0;
    return { transform: [{ translateY: (fillRatio - 1) * height }] };
  });

  function playShortNote(): void {
    noteOn(note, SHORT_NOTE_VELOCITY);
    setTimeout(() => noteOff(note), SHORT_NOTE_MS);
  }

  const gap = isBlack ? 0 : WHITE_KEY_GAP;
  return (
    <View
      accessibilityLabel={getSpokenNoteName(note)}
      accessibilityRole="button"
      aria-disabled={!isPlayable}
      style={[
        styles.key,
        isBlack && styles.blackKey,
        { left: x, top: y, width, height, paddingHorizontal: gap / 2 },
      ]}
      testID={testID}
      {...getActivationProps(playShortNote)}
    >
      <View style={styles.face}>
        {isBlack ? (
          <LinearGradient
            colors={[colors.blackKeyTop, colors.blackKeyBottom]}
            style={styles.blackTop}
          />
        ) : (
          <LinearGradient
            colors={[colors.whiteKeyTop, colors.whiteKeyMiddle, colors.whiteKeyBottom]}
            locations={[0, 0.4, 1]}
            style={StyleSheet.absoluteFill}
          />
        )}
        {note % 12 === 0 && <KeyLabel note={note} />}
        <Animated.View style={[styles.light, lightStyle]} testID={`light-${testID}`}>
          <Animated.View style={[styles.fill, fillStyle]}>
            <LinearGradient
              colors={[colors.accentDeep, colors.accent]}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
          {!isBlack && <KeyLabel note={note} />}
        </Animated.View>
        {!isPlayable && <View style={styles.disabledOverlay} />}
      </View>
    </View>
  );
}

const CORNERS = {
  borderBottomLeftRadius: 7,
  borderBottomRightRadius: 7,
  borderTopLeftRadius: 2,
  borderTopRightRadius: 2,
};

const styles = StyleSheet.create({
  key: { position: 'absolute', ...CORNERS },
  blackKey: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.background,
    backgroundColor: colors.background,
    boxShadow: `0 3px 5px ${colors.keyShadow}`,
  },
  face: { flex: 1, overflow: 'hidden', backgroundColor: colors.blackKeyEdge, ...CORNERS },
  blackTop: {
    flex: 1,
    marginHorizontal: 2,
    marginBottom: spacing.md,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  light: { position: 'absolute', inset: 0, backgroundColor: colors.accentPale },
  fill: { flex: 1, borderBottomWidth: 2, borderColor: colors.accentDeep },
  label: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.xs,
    textAlign: 'center',
    fontSize: 11,
  },
  disabledOverlay: { position: 'absolute', inset: 0, backgroundColor: colors.disabledKeyOverlay },
});
