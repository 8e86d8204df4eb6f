import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon.jsx';

/** Shows the state of the radio or checkbox row that contains it. */
export function CheckMark({ isChecked }) {
  return (
    <View
      className={clsx(
        'h-7 w-7 items-center justify-center rounded-full border',
        isChecked ? 'border-primary bg-primary' : 'border-border-strong bg-transparent',
      )}
    >
      {isChecked && <Icon glyph={Check} size="small" color="on-primary" />}
    </View>
  );
}
