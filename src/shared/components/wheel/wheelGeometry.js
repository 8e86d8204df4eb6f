import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../Typography.jsx';

export const VISIBLE_ROW_COUNT = 5;

const MIN_ROW_HEIGHT = 40;
const TEXT_HEIGHT = 28;

export function useWheelRowHeight() {
  const { fontScale } = useWindowDimensions();
  return Math.max(MIN_ROW_HEIGHT, Math.round(TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE)));
}

/** Maps any integer to the range 0 to `itemCount - 1`. */
export function wrapIndex(index, itemCount) {
  return ((index % itemCount) + itemCount) % itemCount;
}
