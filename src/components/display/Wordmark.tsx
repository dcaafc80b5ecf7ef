import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors, spacing } from '@/src/theme';

import { AppText } from '../controls/AppText';

/** The name, whose last two letters are the dynamic mark for fortissimo. */
export function Wordmark(): ReactNode {
  return (
    <AppText
      accessibilityLabel="Chiff"
      accessibilityRole="header"
      allowFontScaling={false}
      style={styles.name}
      variant="heading"
    >
      chi<Text style={styles.dynamicMark}>ff</Text>
    </AppText>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 24, letterSpacing: -0.8, paddingHorizontal: spacing.xs },
  dynamicMark: { fontStyle: 'italic', color: colors.accent },
});
