export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { control: 12, card: 14, sheet: 24 } as const;

/** The least width and height of anything that can be tapped, keys aside. */
export const TOUCH_TARGET_SIZE = 44;

/** Without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 50;

export const TRANSITION_MS = 140;
