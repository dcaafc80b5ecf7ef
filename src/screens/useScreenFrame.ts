import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_BAR_HEIGHT } from '@/src/theme';

const MIN_WIDE_WIDTH = 700;
const MIN_REGULAR_WIDTH = 350;
const MIN_BORE_HEIGHT = 60;
const BORE_HEIGHT_RATIO = 0.115;

export interface ScreenFrame {
  /** The region inside the safe area and above the tab bar. */
  width: number;
  height: number;
  /** As on the smallest phones. */
  isNarrow: boolean;
  /** Whether two columns of cards fit. */
  isWide: boolean;
  boreHeight: number;
  topInset: number;
  sidePadding: ViewStyle;
}

function getMargin(shortSide: number): number {
  if (shortSide < MIN_REGULAR_WIDTH) {
    return spacing.sm;
  }
  return shortSide < MIN_WIDE_WIDTH ? spacing.md : spacing.lg;
}

/** Layouts follow the window, not the device, so that split screen works. */
export function useScreenFrame(): ScreenFrame {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom - TAB_BAR_HEIGHT;
  const margin = getMargin(Math.min(window.width, window.height));
  return {
    width,
    height,
    isNarrow: width < MIN_REGULAR_WIDTH,
    isWide: width >= MIN_WIDE_WIDTH,
    boreHeight: Math.max(MIN_BORE_HEIGHT, Math.round(BORE_HEIGHT_RATIO * height)),
    topInset: insets.top + spacing.xs,
    sidePadding: { paddingLeft: insets.left + margin, paddingRight: insets.right + margin },
  };
}
