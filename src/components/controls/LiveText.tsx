import { type ReactNode, use, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
} from 'react-native';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';

import { typography } from '@/src/theme';

import { MaxFontScaleContext, useFontScale } from './fontScale';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** The advance of a character of the monospaced font. */
const CHARACTER_WIDTH = 0.6 * typography.value.fontSize;
/** A text input reserves this width for its caret. */
const CARET_WIDTH = 2;

interface LiveTextProps {
  text: DerivedValue<string>;
  /** The length of the longest text, which sets the width. */
  characterCount: number;
  /** Without it, screen readers skip the text. */
  accessibilityLabel?: string;
  style?: StyleProp<TextStyle>;
  testID?: string;
}

/** Text that changes on the UI thread, without a render. Only a text input can do that. */
export function LiveText({
  text,
  characterCount,
  accessibilityLabel,
  style,
  testID,
}: LiveTextProps): ReactNode {
  const maxFontScale = use(MaxFontScaleContext);
  const fontScale = useFontScale();
  const [initialText] = useState(() => text.get());
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    'worklet';
    // On a phone, Reanimated hands settled props back to React. TextInput would then show its
    // defaultValue, so that follows too.
    return { text: text.get(), defaultValue: text.get() };
  });
  const width = Math.ceil(characterCount * CHARACTER_WIDTH * fontScale) + CARET_WIDTH;

  return (
    <View aria-hidden={!accessibilityLabel} style={styles.container}>
      <AnimatedTextInput
        accessibilityLabel={accessibilityLabel}
        animatedProps={animatedProps}
        defaultValue={initialText}
        maxFontSizeMultiplier={maxFontScale}
        readOnly
        style={[typography.value, styles.input, { width }, style]}
        tabIndex={-1}
        testID={testID}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  input: { padding: 0, textAlign: 'right', includeFontPadding: false },
});
