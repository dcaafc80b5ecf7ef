import { StyleSheet } from 'react-native';

import { spacing } from '@/src/theme';

export const playStyles = StyleSheet.create({
  rows: { gap: spacing.sm },
  denseRows: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  denseRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  spacer: { flex: 1 },
});
