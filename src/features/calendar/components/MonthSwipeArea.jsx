import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TIMING } from '../../../shared/styles/motion.js';

const ACTIVATION_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 48;
const FADE_DISTANCE = 240;

/** Calls `onStepMonth` with 1 for a swipe to the right, as a Persian page turns, and -1 for left. */
export function MonthSwipeArea({ onStepMonth, children }) {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onStepMonth, Math.sign(translationX));
        offset.set(-Math.sign(translationX) * FADE_DISTANCE);
      }
      offset.set(withTiming(0, TIMING));
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      {/* On a narrow screen, seven full touch targets need the screen margins too. */}
      <View collapsable={false} className="overflow-hidden narrow:-mx-3.5">
        <Animated.View style={dragStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
