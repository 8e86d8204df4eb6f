import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from './Icon.jsx';
import { Typography } from './Typography.jsx';

/** A line of small text that starts with an icon. */
export function IconLabel({
  icon,
  variant = 'caption',
  color = 'foreground-muted',
  className,
  ...textProps
}) {
  return (
    <View className={clsx('flex-row items-center gap-1.5', className)}>
      <Icon glyph={icon} size={variant === 'caption' ? 'tiny' : 'small'} color={color} />
      <Typography variant={variant} color={color} className="flex-1" {...textProps} />
    </View>
  );
}
