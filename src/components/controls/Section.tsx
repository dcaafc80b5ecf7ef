import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '@/src/theme';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Buttons at the end of the title row. */
  actions?: ReactNode;
  /** Takes the remaining height of its column. */
  isStretched?: boolean;
  children: ReactNode;
}

export function Section({ title, actions, isStretched, children }: SectionProps): ReactNode {
  return (
    <View style={isStretched && styles.stretched}>
      <View style={styles.header}>
        <AppText accessibilityRole="header" style={styles.title} variant="label">
          {title}
        </AppText>
        <View style={styles.actions}>{actions}</View>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
  actions: { flexDirection: 'row' },
  title: { flexGrow: 1, paddingLeft: spacing.xs },
  content: { flexGrow: 1, gap: spacing.sm },
});
