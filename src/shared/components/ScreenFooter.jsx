import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A row of buttons that stays above the home bar, and above the keyboard while that is open. */
export function ScreenFooter({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View className="border-t border-border bg-background" style={{ paddingBottom: bottom }}>
        <View className="flex-row flex-wrap gap-2 px-gutter py-3">{children}</View>
      </View>
    </KeyboardStickyView>
  );
}
