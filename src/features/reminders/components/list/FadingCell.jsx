import Animated from 'react-native-reanimated';
import { FADE_IN, FADE_OUT } from '../../../../shared/styles/motion.js';

/** A list cell that fades as it mounts and unmounts. A recycled cell does neither. */
export function FadingCell(cellProps) {
  return <Animated.View {...cellProps} entering={FADE_IN} exiting={FADE_OUT} />;
}
