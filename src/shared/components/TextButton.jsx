import { Touchable } from './Touchable.jsx';
import { Typography } from './Typography.jsx';

export function TextButton({ label, color = 'primary', onPress }) {
  return (
    <Touchable label={label} onPress={onPress} className="min-h-target min-w-target justify-center">
      <Typography variant="label" weight="bold" color={color} isCentered>
        {label}
      </Typography>
    </Touchable>
  );
}
