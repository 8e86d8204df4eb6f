import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSelectionFeedback } from '../hooks/useSelectionFeedback.js';
import { TIMING } from '../styles/motion.js';
import { Touchable } from './Touchable.jsx';

// Transforms are not mirrored under RTL, where "on" is the left end.
const CHECKED_THUMB_OFFSET = -20;

export function Switch({ label, isChecked, onChange }) {
  const playSelectionFeedback = useSelectionFeedback();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? CHECKED_THUMB_OFFSET : 0, TIMING) }],
  }));

  function toggleValue() {
    playSelectionFeedback();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isChecked}
      onPress={toggleValue}
      className="h-target justify-center"
    >
      <View
        className={clsx(
          'w-12 flex-row rounded-full p-0.5',
          isChecked ? 'bg-secondary' : 'bg-border-strong',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-thumb" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
