import { type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/src/context/ServicesContext';
import { useSetting } from '@/src/context/useSetting';
import { parseControllerNumber } from '@/src/midi/controllerNumbers';
import { colors, radii, spacing, TOUCH_TARGET_SIZE, typography } from '@/src/theme';

import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { MaxFontScaleContext } from '../controls/fontScale';
import { playSuccessHaptic } from '../controls/haptics';
import { Row } from '../controls/Row';

/** The custom CC number, which is typed or learned. */
export function CustomControllerRow(): ReactNode {
  const monitorStore = useServices().monitor.store;
  const isLearning = useStore(monitorStore, ({ learnListener }) => learnListener !== undefined);
  const [controller, setController] = useSetting('customCC');
  // What was typed and is not stored yet. Storing each keystroke would store 12 on the way to 120.
  const [draft, setDraft] = useState<string>();
  const draftController = draft === undefined ? controller : parseControllerNumber(draft);
  const isInvalid = draftController === undefined;

  function storeController(nextController: number): void {
    setController(nextController);
    setDraft(undefined);
  }

  function storeDraft(): void {
    if (draft !== undefined && !isInvalid) {
      storeController(draftController);
    }
  }

  function finishLearn(learnedController: number): void {
    storeController(learnedController);
    playSuccessHaptic();
  }

  function toggleLearn(): void {
    Keyboard.dismiss();
    storeController(draftController ?? controller);
    monitorStore.setState({ learnListener: isLearning ? undefined : finishLearn });
  }

  // Android's back button and the choice of another source both end typing without a blur.
  const storeLatestDraft = useEffectEvent(storeDraft);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => storeLatestDraft());
    return () => {
      subscription.remove();
      storeLatestDraft();
    };
  }, []);

  useEffect(() => () => monitorStore.setState({ learnListener: undefined }), [monitorStore]);

  return (
    <View>
      <Row label="CC number">
        <TextInput
          accessibilityLabel="CC number"
          disableFullscreenUI
          inputMode="numeric"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={use(MaxFontScaleContext)}
          onBlur={storeDraft}
          onChangeText={setDraft}
          // iOS's number pad has no return key, so this adds a Done bar above it.
          returnKeyType="done"
          selectTextOnFocus
          selectionColor={colors.accentDeep}
          style={[typography.value, styles.field, isInvalid && styles.invalidField]}
          value={draft ?? String(controller)}
        />
        <Button
          label={isLearning ? 'Cancel' : 'Learn'}
          onPress={toggleLearn}
          variant={isLearning ? 'selected' : 'regular'}
        />
      </Row>
      {(isInvalid || isLearning) && (
        <AppText
          accessibilityLiveRegion="polite"
          color={isInvalid ? colors.error : colors.accent}
          style={styles.message}
          variant="caption"
        >
          {isInvalid
            ? 'Enter a whole number from 0 to 119.'
            : 'Listening… Blow, or move the control you want.'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    width: 68,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.tick,
    backgroundColor: colors.background,
    color: colors.accent,
    textAlign: 'center',
  },
  invalidField: { borderColor: colors.error, color: colors.error },
  message: { paddingHorizontal: spacing.md, paddingBottom: spacing.md, textAlign: 'right' },
});
