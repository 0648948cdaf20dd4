export const FRAME_ASPECT_RATIO = 4 / 3;

/** A photo fills the frame if that leaves at least this fraction of it visible, as it does for 3:2. */
const MIN_VISIBLE_FRACTION = 0.87;

/** The box of a photo as percentages of the carousel's frame. An unknown size fills the frame. */
export function fitPhotoToFrame({ width, height }: { width?: number; height?: number }): {
  widthPercent: number;
  heightPercent: number;
} {
  const relativeWidth = width && height ? width / height / FRAME_ASPECT_RATIO : 1;
  const convertToPercent = (fraction: number): number =>
    fraction < MIN_VISIBLE_FRACTION ? 100 * fraction : 100;
  return {
    widthPercent: convertToPercent(relativeWidth),
    heightPercent: convertToPercent(1 / relativeWidth),
  };
}
