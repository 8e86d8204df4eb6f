import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Scrim } from '../Scrim.jsx';

/** `animatedIndex` runs from -1, closed, to 0, open. */
export function SheetScrim({ animatedIndex, onPress }) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Scrim onPress={onPress} />
    </Animated.View>
  );
}
