import { useWindowDimensions } from 'react-native';

/** The width, in points at the default text size, that two columns of text with icons need. */
const MIN_WIDTH_FOR_ICONS = 360;

/** Returns whether decorative icons must be omitted to keep side-by-side text from wrapping. */
export function useNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_ICONS;
}
