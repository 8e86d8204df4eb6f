import { clsx } from 'clsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

const VARIANTS = {
  plain: { containerClass: 'bg-transparent', color: 'foreground' },
  muted: { containerClass: 'bg-surface-muted', color: 'foreground' },
  primary: { containerClass: 'bg-primary', color: 'on-primary' },
};

export function IconButton({ icon, label, variant = 'plain', size, isDisabled = false, onPress }) {
  const { containerClass, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx('h-target w-target items-center justify-center rounded-full', containerClass)}
    >
      <Icon glyph={icon} size={size} color={isDisabled ? 'border-strong' : color} />
    </Touchable>
  );
}
