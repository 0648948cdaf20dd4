/** Sizes in dp, and the other values that do not depend on the colour scheme. */

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  wide: 40,
} as const;

export const RADII = { tag: 8, control: 12, row: 14, card: 16, sheet: 20, pill: 999 } as const;

export const ICON_SIZES = {
  caption: 14,
  inline: 18,
  row: 20,
  header: 24,
  large: 28,
  emptyState: 72,
} as const;

export const SHADOWS = {
  row: '0 1px 4px rgba(0, 0, 0, 0.06)',
  card: '0 2px 8px rgba(0, 0, 0, 0.08)',
  banner: '0 4px 12px rgba(0, 0, 0, 0.15)',
  floating: '0 2px 4px rgba(0, 0, 0, 0.3)',
  panel: '0 -4px 12px rgba(0, 0, 0, 0.15)',
} as const;

export const OPACITIES = { pressed: 0.7, disabled: 0.5 } as const;

export const MIN_TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 600;
