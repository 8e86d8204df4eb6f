import tokens from '../../../src/shared/styles/tokens.json';

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['foreground', 'foreground-muted', 'primary', 'warning'],
  surface: ['foreground', 'foreground-muted', 'primary', 'warning'],
  'surface-muted': ['foreground', 'foreground-muted', 'primary'],
  'primary-soft': ['foreground', 'foreground-muted', 'primary', 'warning'],
  'secondary-soft': ['foreground', 'foreground-muted', 'secondary'],
  'warning-soft': ['foreground-muted', 'warning'],
  primary: ['on-primary'],
  foreground: ['background'],
};

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channelHex) => {
    const channel = parseInt(channelHex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each(Object.entries(tokens.palettes))('%s text has a contrast of 4.5', (_, palette) => {
  const failingPairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, colors]) =>
    colors
      .filter((color) => getContrastRatio(palette[color], palette[background]) < 4.5)
      .map((color) => `${color} on ${background}`),
  );

  expect(failingPairs).toEqual([]);
});

test('NativeWind drops no class on a phone', () => {
  const { rules } = JSON.parse(process.env.COMPILED_NATIVE_STYLES);
  // Tailwind also takes words in code, such as `filter`, for classes; those have no hyphen.
  const classNames = Object.keys(rules).filter((className) => className.includes('-'));

  expect(classNames.filter((className) => rules[className].warnings?.length > 0)).toEqual([]);
});
