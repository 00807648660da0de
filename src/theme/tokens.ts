/** A 4 dp grid. */
export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,

  xl: 32,
} as const;

export const radius = { control: 12, card: 16, panel: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const MAX_CONTENT_WIDTH = 600;
