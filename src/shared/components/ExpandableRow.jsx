import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Keyboard, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { FADE_IN } from '../styles/motion.js';
import { FieldError } from './FieldError.jsx';
import { PressableRow } from './PressableRow.jsx';

/** A row that shows its `children` in a panel beneath it while `isExpanded`. */
export function ExpandableRow({ isExpanded, onToggle, errorMessage, children, ...rowProps }) {
  function togglePanel() {
    Keyboard.dismiss();
    onToggle();
  }

  return (
    <View>
      <PressableRow
        {...rowProps}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        aria-expanded={isExpanded}
        onPress={togglePanel}
      />
      <FieldError message={errorMessage} className="pb-3" />
      {isExpanded && (
        <Animated.View entering={FADE_IN}>
          <View className="gap-2 pb-3">{children}</View>
        </Animated.View>
      )}
    </View>
  );
}
