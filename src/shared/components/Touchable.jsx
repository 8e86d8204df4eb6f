import { TouchableOpacity } from 'react-native';

const PRESSED_OPACITY = 0.6;

/** The base of every control: an accessible name, a role and a pressed state. */
export function Touchable({ label, role = 'button', ...touchableProps }) {
  return (
    <TouchableOpacity
      accessibilityLabel={label}
      accessibilityRole={role}
      activeOpacity={PRESSED_OPACITY}
      {...touchableProps}
    />
  );
}
