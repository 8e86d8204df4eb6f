import { clsx } from 'clsx';
import { Children } from 'react';
import { View } from 'react-native';
import { Card } from './Card.jsx';

/** A card whose children are separated by lines. */
export function RowGroup({ className, children }) {
  return (
    <Card className={clsx('px-4', className)}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} className={clsx('border-border', index > 0 && 'border-t')}>
          {row}
        </View>
      ))}
    </Card>
  );
}
