import { View } from 'react-native';

export function SheetHandle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-11 rounded-full bg-border" />
    </View>
  );
}
