import { clsx } from 'clsx';
import { View } from 'react-native';

export function ChipRow({ className, children }) {
  return (
    <View className={clsx('flex-row flex-wrap gap-x-2 narrow:gap-x-1', className)}>{children}</View>
  );
}
