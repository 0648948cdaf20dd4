export type { ColorRole } from './colors';
export { buildFieldFrame } from './fieldFrame';
export { useMapColors } from './mapColors';
export type { MapColors } from './mapColors';
export {
  ICON_SIZES,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  OPACITIES,
  RADII,
  SHADOWS,
  SPACING,
} from './scales';
export { FONT_FAMILIES, TEXT_STYLES } from './typography';
export type { TextVariant } from './typography';
export { useAppFonts } from './useAppFonts';
export {
  defineThemedStyles,
  DesignTokensProvider,
  useDesignTokens,
  useThemedStyles,
} from './useDesignTokens';
export type { DesignTokens } from './useDesignTokens';
export { useWindowSizeClass } from './useWindowSizeClass';
