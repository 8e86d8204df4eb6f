import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A page below the status bar. An open `sheet` covers it and hides it from screen readers. */
export function Screen({ sheet, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <View
        aria-hidden={Boolean(sheet)}
        collapsable={false}
        className="flex-1"
        style={{ paddingTop: top }}
      >
        {children}
      </View>
      {sheet}
    </View>
  );
}
