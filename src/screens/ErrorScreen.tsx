import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from '@/src/components/controls/AppText';
import { Button } from '@/src/components/controls/Button';
import { Icon } from '@/src/components/controls/Icon';
import { colors, spacing } from '@/src/theme';

/** Replaces the root layout, so it has a gesture root of its own. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <GestureHandlerRootView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Icon color={colors.accent} name="music-note-off-outline" size={56} />
        <AppText accessibilityRole="header" style={styles.text} variant="heading">
          Something went wrong
        </AppText>
        <AppText style={styles.text} variant="body">
          Chiff couldn’t show this screen. Your settings are safe.
        </AppText>
        <Button label="Try again" onPress={retry} style={styles.button} variant="selected" />
        <AppText selectable style={styles.text} variant="caption">
          {error.message}
        </AppText>
      </ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: 3 * spacing.xl,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  button: { minWidth: 180, marginVertical: spacing.md },
});
