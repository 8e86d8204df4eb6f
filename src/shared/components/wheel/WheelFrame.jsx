import { View } from 'react-native';
import { useWheelGeometry } from './wheelGeometry.js';

/** Lays wheels side by side over one band that marks the selected row. */
export function WheelFrame({ children }) {
  const height = useWheelGeometry().rowHeight;
  return (
    <View className="justify-center">
      <View className="absolute w-full rounded-inner bg-primary-soft" style={{ height }} />
      <View className="flex-row items-center justify-center">{children}</View>
    </View>
  );
}
