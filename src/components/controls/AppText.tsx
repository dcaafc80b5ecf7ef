import { type ReactNode, use } from 'react';
import { Text, type TextProps } from 'react-native';

import { typography } from '@/src/theme';

import { MaxFontScaleContext } from './fontScale';

interface AppTextProps extends TextProps {
  variant: keyof typeof typography;
  color?: string;
}

export function AppText({ variant, color, style, ...textProps }: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[typography[variant], color !== undefined && { color }, style]}
      {...textProps}
    />
  );
}
