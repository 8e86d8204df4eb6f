import { clsx } from 'clsx';
import { View } from 'react-native';

/** The tinted circle at the start of a row. `className` gives its background. */
export function Badge({ className = 'bg-secondary-soft', children }) {
  return (
    <View className={clsx('min-h-10 min-w-10 items-center justify-center rounded-full', className)}>
      {children}
    </View>
  );
}
