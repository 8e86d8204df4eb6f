import { clsx } from 'clsx';
import { View } from 'react-native';

const VARIANT_CLASSES = {
  outlined: 'border border-border bg-surface',
  muted: 'bg-surface-muted',
  primary: 'bg-primary-soft',
  secondary: 'bg-secondary-soft',
  warning: 'bg-warning-soft',
};

export function Card({ variant = 'outlined', className, children }) {
  return (
    <View className={clsx('rounded-card', VARIANT_CLASSES[variant], className)}>{children}</View>
  );
}
