import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  /** Without one, a spinner is shown. */
  icon?: IconName;
  message: string;
}

export function EmptyState({ icon, message }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {icon ? (
        <Icon color={colors.tick} name={icon} size={44} />
      ) : (
        <ActivityIndicator color={colors.accent} size="large" />
      )}
      <AppText accessibilityLiveRegion="polite" style={styles.message} variant="body">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  message: { maxWidth: 320, textAlign: 'center' },
});
