import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.25;

/** True when the system font is so large that side-by-side layouts should stack. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
