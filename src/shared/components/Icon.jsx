import { View } from 'react-native';
import { usePalette } from '../hooks/usePalette.js';
import tokens from '../styles/tokens.json';

/** `glyph` is a Lucide icon; `size` and `color` are token names. */
export function Icon({ glyph: Glyph, size = 'medium', color = 'foreground' }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph
        size={tokens.iconSizes[size]}
        color={palette[color]}
        strokeWidth={tokens.iconStrokeWidth}
      />
    </View>
  );
}
