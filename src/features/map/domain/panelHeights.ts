/** The heights that the map panel snaps to, in dp. */
export interface PanelHeights {
  collapsed: number;
  /** The initial height. The camera keeps its subject above it. */
  resting: number;
  expanded: number;
}

/** Enough for the elevation profile, or for the start of the description. */
const PREVIEW_HEIGHT = 148;
const MAX_RESTING_FRACTION = 0.44;
const MAX_COLLAPSED_FRACTION = 0.47;
const EXPANDED_FRACTION = 0.88;

export function computePanelHeights(containerHeight: number, headerHeight: number): PanelHeights {
  const collapsed = Math.round(Math.min(headerHeight, containerHeight * MAX_COLLAPSED_FRACTION));
  const hasPreview = collapsed + PREVIEW_HEIGHT <= containerHeight * MAX_RESTING_FRACTION;
  return {
    collapsed,
    resting: hasPreview ? collapsed + PREVIEW_HEIGHT : collapsed,
    expanded: Math.round(containerHeight * EXPANDED_FRACTION),
  };
}
