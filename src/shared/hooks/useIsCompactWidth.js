import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True when a line holds little text, because the screen is narrow or the font is large. */
export function useIsCompactWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
