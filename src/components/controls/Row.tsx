import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { AppText } from './AppText';
import { useFontScale } from './fontScale';

/** Below this label width, at the default text size, the control wraps to the next line. */
const MIN_LABEL_WIDTH = 80;

export interface RowProps {
  label: string;
  labelColor?: string;
  caption?: ReactNode;
  icon?: ReactNode;
  /** The control or value at the end of the row. */
  children?: ReactNode;
}

/** The layout of one row of a card. */
export function Row({ label, labelColor, caption, icon, children }: RowProps): ReactNode {
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      {icon}
      <View style={[styles.text, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <AppText color={labelColor} variant="row">
          {label}
        </AppText>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      </View>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flexGrow: 1, gap: 2, paddingVertical: spacing.xs },
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
});
