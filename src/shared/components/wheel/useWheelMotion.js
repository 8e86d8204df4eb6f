import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback.js';
import { TIMING } from '../../styles/motion.js';
import { useWheelGeometry, wrapIndex } from './wheelGeometry.js';

// Smaller than a scroll view's threshold, so that the wheel wins a drag that starts on it.
const DRAG_THRESHOLD = 4;
const FLING_PROJECTION_SECONDS = 0.15;
const SETTLE_MS_PER_ROW = 30;

/**
 * Drives one wheel. `position` is the fractional index in the middle row, and `centerIndex` the
 * nearest whole one; both are unbounded if `isLooping`. `onSelect(index)` is called on release,
 * with the row that the wheel will stop on, so a save never reads an intermediate value.
 */
export function useWheelMotion({ selectedIndex, itemCount, isLooping, onSelect }) {
  const { rowHeight, wheelHeight } = useWheelGeometry();
  const playSelectionFeedback = useSelectionFeedback();
  const position = useSharedValue(selectedIndex);
  const isUserDriven = useSharedValue(false);
  const targetIndex = useSharedValue(selectedIndex);
  const [centerIndex, setCenterIndex] = useState(selectedIndex);
  const minIndex = isLooping ? -Infinity : 0;
  const maxIndex = isLooping ? Infinity : itemCount - 1;

  function selectIndex(index) {
    if (wrapIndex(index, itemCount) !== selectedIndex) onSelect(wrapIndex(index, itemCount));
  }

  function settleAt(projectedPosition) {
    'worklet';
    const index = clamp(Math.round(projectedPosition), minIndex, maxIndex);
    const duration = TIMING.duration + Math.abs(index - position.get()) * SETTLE_MS_PER_ROW;
    targetIndex.set(index);
    position.set(withTiming(index, { duration, easing: TIMING.easing }));
    scheduleOnRN(selectIndex, index);
  }

  // Follows a value that was changed from outside: a preset, a typed date or a clamped day.
  useEffect(() => {
    const cycleOffset = isLooping ? Math.floor(targetIndex.get() / itemCount) * itemCount : 0;
    const index = cycleOffset + selectedIndex;
    if (index === targetIndex.get()) return;
    targetIndex.set(index);
    isUserDriven.set(false);
    position.set(withTiming(index, TIMING));
  }, [selectedIndex, itemCount, isLooping, isUserDriven, position, targetIndex]);

  useAnimatedReaction(
    () => Math.round(position.get()),
    (index, previousIndex) => {
      if (previousIndex === null || index === previousIndex) return;
      scheduleOnRN(setCenterIndex, index);
      if (isUserDriven.get()) scheduleOnRN(playSelectionFeedback);
    },
  );

  const panGesture = Gesture.Pan()
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => isUserDriven.set(true))
    .onStart(() => cancelAnimation(position))
    .onChange(({ changeY }) => {
      position.set(clamp(position.get() - changeY / rowHeight, minIndex, maxIndex));
    })
    .onEnd(({ velocityY }) => {
      settleAt(position.get() - (velocityY * FLING_PROJECTION_SECONDS) / rowHeight);
    });

  const tapGesture = Gesture.Tap().onEnd(({ y }) => {
    settleAt(position.get() + (y - wheelHeight / 2) / rowHeight);
  });

  return { position, centerIndex, gesture: Gesture.Race(panGesture, tapGesture) };
}
