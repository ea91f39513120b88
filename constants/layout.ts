export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { card: 12, tab: 14, hero: 20, sheet: 24, full: 999 } as const;

export const SIZE = {
  touchTarget: 44,
  chip: 36,
  button: 50,
  field: 56,
  header: 56,
  tabBar: 70,
  floatingButton: 58,
} as const;

/** Smaller screens use compact layouts. */
export const MIN_REGULAR_SCREEN = { width: 350, height: 720 } as const;

export const AVATAR_SIZE = { header: 32, list: 50 } as const;

export const ANIMATION_DURATION_MS = 200;
