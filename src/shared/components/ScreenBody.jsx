import { ScrollView, View } from 'react-native';
import { useBottomPadding } from '../hooks/useBottomPadding.js';

/** A screen's scrolling content, inside the screen margins. */
export function ScreenBody({ children }) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView contentContainerClassName="grow">
      <View className="grow px-gutter" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
