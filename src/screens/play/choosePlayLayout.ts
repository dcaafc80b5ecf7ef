import type { Size } from '@/src/components/controls/useLayoutSize';

/** The minimum size of each layout, in order of preference. */
const LAYOUTS = [
  { name: 'tabletPortrait', minWidth: 700, minHeight: 900 },
  { name: 'tabletLandscape', minWidth: 1000, minHeight: 620 },
  { name: 'portrait', minWidth: 0, minHeight: 620 },
  { name: 'landscape', minWidth: 556, minHeight: 0 },
] as const;

export type PlayLayout = (typeof LAYOUTS)[number]['name'] | 'compact';

/** `size` is that of the region inside the safe area and above the tab bar. */
export function choosePlayLayout({ width, height }: Size): PlayLayout {
  return (
    LAYOUTS.find(({ minWidth, minHeight }) => width >= minWidth && height >= minHeight)?.name ??
    'compact'
  );
}
