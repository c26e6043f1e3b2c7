import type { ImageBounds } from '@/types/images';

const SCALE_BAR_LENGTHS_M = [10, 5, 2, 1, 0.5];

/** The metres that an illustration's full width represents, margins and tusk included. */
export function getImageSpanM(lengthM: number, bodyBounds: ImageBounds): number {
  return lengthM / (bodyBounds.right - bodyBounds.left);
}

/** The longest round length that is at most a third of `spanM`. */
export function selectScaleBarLengthM(spanM: number): number {
  return (
    SCALE_BAR_LENGTHS_M.find((lengthM) => lengthM <= spanM / 3) ?? Math.min(...SCALE_BAR_LENGTHS_M)
  );
}
