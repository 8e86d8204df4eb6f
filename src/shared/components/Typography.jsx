import { clsx } from 'clsx';
// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule names.
import { PixelRatio, Text } from 'react-native';

const VARIANT_CLASSES = {
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  body: 'text-body',
  label: 'text-label',
  caption: 'text-caption',
};
const WEIGHT_CLASSES = { regular: 'font-regular', medium: 'font-medium', bold: 'font-bold' };
const COLOR_CLASSES = {
  background: 'text-background',
  foreground: 'text-foreground',
  'foreground-muted': 'text-foreground-muted',
  'border-strong': 'text-border-strong',
  primary: 'text-primary',
  'on-primary': 'text-on-primary',
  secondary: 'text-secondary',
  warning: 'text-warning',
};

// Android 14 scales a line height less than its font size, so enlarged lines would touch.
const NATURAL_LINE_HEIGHT = { lineHeight: undefined };

export const MAX_FONT_SCALE = 2;

export function Typography({
  variant = 'body',
  weight = 'regular',
  color = 'foreground',
  isCentered = false,
  className,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Android's default strategy can clip the last word of a label as wide as its text.
      textBreakStrategy="simple"
      style={PixelRatio.getFontScale() > 1 ? NATURAL_LINE_HEIGHT : undefined}
      className={clsx(
        VARIANT_CLASSES[variant],
        WEIGHT_CLASSES[weight],
        COLOR_CLASSES[color],
        // Under RTL, React Native mirrors a Text's `left` to the right edge.
        isCentered ? 'text-center' : 'text-left',
        className,
      )}
      {...textProps}
    />
  );
}
