import { StyleSheet } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';

/** The frame that Play's blow, bend and range controls share. Each fills its part of a row. */
export const stripStyles = StyleSheet.create({
  strip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  label: { paddingLeft: spacing.xs, color: colors.textPrimary },
});
