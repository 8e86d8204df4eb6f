import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';
import { Typography } from './Typography.jsx';

const VARIANTS = {
  muted: { containerClass: 'bg-surface-muted', color: 'foreground' },
  surface: { containerClass: 'bg-surface', color: 'foreground' },
  primary: { containerClass: 'bg-primary', color: 'on-primary' },
  primarySoft: { containerClass: 'bg-primary-soft', color: 'primary' },
  secondarySoft: { containerClass: 'bg-secondary-soft', color: 'secondary' },
};

/** A pill button. With the role `radio` or `checkbox`, `isChecked` is its state. */
export function Chip({
  text,
  label = text,
  isChecked,
  variant = isChecked ? 'primary' : 'muted',
  icon,
  trailingIcon,
  ...touchableProps
}) {
  const { containerClass, color } = VARIANTS[variant];
  return (
    // The padding extends the 36-point pill to a full touch target, and spaces wrapped rows.
    <Touchable
      label={label}
      aria-checked={isChecked}
      className="max-w-full py-1"
      {...touchableProps}
    >
      <View
        className={clsx(
          'min-h-9 min-w-target flex-row items-center justify-center gap-1.5 rounded-chip px-3 py-1 narrow:px-2.5',
          containerClass,
        )}
      >
        {icon && <Icon glyph={icon} size="small" color={color} />}
        <Typography variant="label" weight="medium" color={color} className="shrink">
          {text}
        </Typography>
        {trailingIcon && <Icon glyph={trailingIcon} size="small" color={color} />}
      </View>
    </Touchable>
  );
}
