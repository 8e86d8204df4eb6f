import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { MAX_FONT_SCALE } from '../Typography.jsx';

const MIN_ROW_HEIGHT = 40;
const TEXT_HEIGHT = 28;

/** `rowsPerSide` counts the visible rows above, and below, the selected one. */
export function useWheelGeometry() {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const rowsPerSide = useIsLargeText() ? 1 : 2;
  const rowHeight = Math.max(MIN_ROW_HEIGHT, Math.round(TEXT_HEIGHT * fontScale));
  return { rowHeight, rowsPerSide, wheelHeight: (2 * rowsPerSide + 1) * rowHeight };
}

/** Maps any integer to the range 0 to `itemCount - 1`. */
export function wrapIndex(index, itemCount) {
  return ((index % itemCount) + itemCount) % itemCount;
}
