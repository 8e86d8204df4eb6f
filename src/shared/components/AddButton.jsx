import Plus from 'lucide-react-native/icons/plus';
import { useBottomPadding } from '../hooks/useBottomPadding.js';
import { usePalette } from '../hooks/usePalette.js';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** The floating "+". `longPressLabel` names the long press for screen readers. */
export function AddButton({ label, longPressLabel, onPress, onLongPress }) {
  const palette = usePalette();
  const bottom = useBottomPadding();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      accessibilityActions={[{ name: 'longpress', label: longPressLabel }]}
      onAccessibilityAction={onLongPress}
      className="absolute h-add-button w-add-button items-center justify-center self-center rounded-card bg-primary"
      style={{ bottom, boxShadow: `0 8px 20px ${palette.glow}` }}
    >
      <Icon glyph={Plus} size="large" color="on-primary" />
    </Touchable>
  );
}
