import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/src/context/ServicesContext';
import { resetSettings } from '@/src/settings/settingsStore';
import { spacing } from '@/src/theme';

import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { playSuccessHaptic } from '../controls/haptics';
import { Sheet, useCloseSheet } from '../controls/Sheet';

function ResetConfirmation(): ReactNode {
  const { settingsStore } = useServices();
  const closeSheet = useCloseSheet();

  function confirmReset(): void {
    resetSettings(settingsStore);
    playSuccessHaptic();
    closeSheet();
  }

  return (
    <>
      <AppText style={styles.explanation} variant="body">
        Every setting on Play, Sound and MIDI goes back to its default. Your choice of MIDI devices
        is kept.
      </AppText>
      <Button label="Reset" onPress={confirmReset} variant="destructive" />
      <Button label="Cancel" onPress={closeSheet} />
    </>
  );
}

export function ResetFooter(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.footer}>
      <AppText style={styles.hint} variant="caption">
        Touch and hold a slider to reset it.{'\n'}The tick marks its default.
      </AppText>
      <Button icon="restore" label="Reset all to defaults" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Sheet onClose={() => setIsConfirming(false)} title="Reset all settings?">
          <ResetConfirmation />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, paddingTop: spacing.lg },
  hint: { textAlign: 'center', paddingHorizontal: spacing.xl },
  explanation: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
