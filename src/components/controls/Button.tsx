import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TapTarget, type TapTargetProps } from './TapTarget';

const VARIANT_COLORS = {
  regular: { fill: colors.control, text: colors.textPrimary, icon: colors.accent },
  neutral: { fill: colors.control, text: colors.textPrimary, icon: colors.textSecondary },
  selected: { fill: colors.accent, text: colors.textOnAccent, icon: colors.textOnAccent },
  destructive: { fill: colors.errorSurface, text: colors.textOnError, icon: colors.textOnError },
  link: { fill: 'transparent', text: colors.accent, icon: colors.accent },
};

interface ButtonProps extends Omit<TapTargetProps, 'accessibilityLabel' | 'children'> {
  label: string;
  /** Secondary text after the label. */
  detail?: string;
  icon?: IconName;
  /** Leaves the label to screen readers. */
  isIconOnly?: boolean;
  variant?: keyof typeof VARIANT_COLORS;
}

export function Button({
  label,
  detail,
  icon,
  isIconOnly,
  variant = 'regular',
  style,
  ...targetProps
}: ButtonProps): ReactNode {
  const variantColors = VARIANT_COLORS[variant];
  return (
    <TapTarget
      accessibilityLabel={label}
      style={[styles.button, { backgroundColor: variantColors.fill }, style]}
      {...targetProps}
    >
      {icon && <Icon color={variantColors.icon} name={icon} />}
      {!isIconOnly && (
        <AppText color={variantColors.text} style={styles.label} variant="button">
          {label}
        </AppText>
      )}
      {detail !== undefined && (
        <AppText color={colors.textSecondary} variant="row">
          {detail}
        </AppText>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
