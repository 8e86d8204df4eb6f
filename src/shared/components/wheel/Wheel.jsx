import { clsx } from 'clsx';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createRange } from '../../lib/collections.js';
import { WheelItem } from './WheelItem.jsx';
import { useWheelMotion } from './useWheelMotion.js';
import { useWheelGeometry, wrapIndex } from './wheelGeometry.js';

// Rows beyond the visible ones keep a fast fling filled while React catches up.
const RENDERED_ROWS_PER_SIDE = 7;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** One snapping column of the integers from `min` to `max`. */
export function Wheel({
  label,
  min,
  max,
  value,
  formatValue,
  isLooping = false,
  className,
  onChange,
}) {
  const itemCount = max - min + 1;
  const { rowHeight, rowsPerSide, wheelHeight } = useWheelGeometry();
  const hasIndex = (index) => isLooping || (index >= 0 && index < itemCount);
  const getValueAt = (index) => min + wrapIndex(index, itemCount);

  const { position, centerIndex, gesture } = useWheelMotion({
    selectedIndex: value - min,
    itemCount,
    isLooping,
    onSelect: (index) => onChange(getValueAt(index)),
  });
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (rowsPerSide - position.get()) * rowHeight }],
  }));

  function stepValue({ nativeEvent }) {
    const index = value - min + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (hasIndex(index)) onChange(getValueAt(index));
  }

  const renderedIndexes = createRange(
    centerIndex - RENDERED_ROWS_PER_SIDE,
    centerIndex + RENDERED_ROWS_PER_SIDE,
  ).filter(hasIndex);

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={formatValue(value)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepValue}
      className={clsx('overflow-hidden', className)}
    >
      <GestureDetector gesture={gesture}>
        <View aria-hidden collapsable={false} style={{ height: wheelHeight }}>
          <Animated.View style={[{ height: rowHeight }, scrollStyle]}>
            {renderedIndexes.map((index) => (
              <WheelItem
                key={index}
                text={formatValue(getValueAt(index))}
                top={index * rowHeight}
                height={rowHeight}
                distance={Math.min(rowsPerSide, Math.abs(index - centerIndex))}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}
