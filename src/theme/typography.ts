import type { TextStyle } from 'react-native';

import { colors } from './colors';

export const MONO_FONT_FAMILY = 'JetBrainsMono_500Medium';

export const typography = {
  title: { fontSize: 28, fontWeight: '700', letterSpacing: -0.5, color: colors.textPrimary },
  heading: { fontSize: 20, fontWeight: '700', letterSpacing: -0.3, color: colors.textPrimary },
  row: { fontSize: 15, fontWeight: '500', color: colors.textPrimary },
  body: { fontSize: 15, lineHeight: 21, color: colors.textSecondary },
  button: { fontSize: 15, fontWeight: '600', color: colors.textPrimary },
  option: { fontSize: 13, fontWeight: '600', color: colors.textSecondary },
  caption: { fontSize: 13, color: colors.textMuted },
  label: {
    fontSize: 11,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: colors.textSecondary,
  },
  value: { fontSize: 14, fontFamily: MONO_FONT_FAMILY, color: colors.textPrimary },
  smallValue: { fontSize: 12, fontFamily: MONO_FONT_FAMILY, color: colors.textPrimary },
} satisfies Record<string, TextStyle>;
