import { clsx } from 'clsx';
import { View } from 'react-native';

/** One row of a RowGroup look-alike in a virtualized list; the cells draw one card between them. */
export function RowGroupCell({ isFirst, isLast, children }) {
  return (
    <View
      className={clsx(
        'border-x border-border bg-surface px-4',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      <View className={clsx('border-border', !isFirst && 'border-t')}>{children}</View>
    </View>
  );
}
