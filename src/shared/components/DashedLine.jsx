import { View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { usePalette } from '../hooks/usePalette.js';

// Drawn as SVG, because iOS cannot dash a border on one side only.
export function DashedLine({ className }) {
  const palette = usePalette();
  return (
    <View aria-hidden className={className}>
      <Svg width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={palette.border}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      </Svg>
    </View>
  );
}
