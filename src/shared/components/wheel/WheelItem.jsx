import { memo } from 'react';
import { View } from 'react-native';
import { Typography } from '../Typography.jsx';

const COLOR_BY_DISTANCE = ['primary', 'foreground-muted', 'border-strong'];

/** `distance` counts rows from the selected one, up to 2. */
export const WheelItem = memo(function WheelItem({ text, top, height, distance }) {
  return (
    <View className="absolute w-full justify-center" style={{ top, height }}>
      <Typography
        weight={distance === 0 ? 'bold' : 'regular'}
        color={COLOR_BY_DISTANCE[distance]}
        isCentered
        numberOfLines={1}
      >
        {text}
      </Typography>
    </View>
  );
});
