export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, card: 16, sheet: 24, pill: 999 } as const;

export const size = {
  /** The smallest thing a thumb is asked to hit. */
  target: 44,
  tabBar: 64,
  /** Lists and forms stop growing here on a tablet. */
  column: 720,
  /** Grids stop growing here. */
  grid: 1080,
  sheet: 560,
} as const;

/** Milliseconds. */
export const motion = { press: 120, slide: 280 } as const;
