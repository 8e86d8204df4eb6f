import { clsx } from 'clsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';
import { Typography } from './Typography.jsx';

const VARIANTS = {
  filled: { containerClass: 'border-foreground bg-foreground', color: 'background' },
  outlined: { containerClass: 'border-border-strong', color: 'foreground' },
  destructive: { containerClass: 'border-primary bg-primary', color: 'on-primary' },
  destructiveOutlined: { containerClass: 'border-primary', color: 'primary' },
  disabled: { containerClass: 'border-border bg-surface-muted', color: 'foreground-muted' },
};

export function Button({
  label,
  icon,
  variant = 'filled',
  isDisabled = false,
  className,
  onPress,
}) {
  const { containerClass, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-control flex-row items-center justify-center gap-2 rounded-control border px-3 py-2 narrow:gap-1.5 narrow:px-2',
        containerClass,
        className,
      )}
    >
      {icon && <Icon glyph={icon} size="small" color={color} />}
      <Typography weight="medium" color={color} isCentered className="shrink">
        {label}
      </Typography>
    </Touchable>
  );
}
