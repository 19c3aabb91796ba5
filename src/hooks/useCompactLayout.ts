import { useWindowDimensions } from 'react-native';

/** The width, in points at the default text size, that side-by-side content needs. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

/** Returns whether the text is so large for the screen that side-by-side content must stack. */
export function useCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
