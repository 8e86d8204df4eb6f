import { clsx } from 'clsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

const VARIANT_CLASSES = { plain: 'bg-transparent', muted: 'bg-surface-muted' };

export function IconButton({ icon, label, variant = 'plain', size, isDisabled = false, onPress }) {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-target w-target items-center justify-center rounded-full',
        VARIANT_CLASSES[variant],
      )}
    >
      <Icon glyph={icon} size={size} color={isDisabled ? 'border-strong' : 'foreground'} />
    </Touchable>
  );
}
