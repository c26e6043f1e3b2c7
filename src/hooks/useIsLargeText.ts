import { useWindowDimensions } from 'react-native';

/** The screen's width in points, divided by the text scale, below which two columns break words. */
const MIN_TWO_COLUMN_WIDTH = 270;

/** Whether the system text is too large for this screen to hold two columns of body text. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
