const path = require('node:path');
const tokens = require('./src/shared/styles/tokens.json');

function mapValues(object, getValue) {
  return Object.fromEntries(Object.keys(object).map((name) => [name, getValue(name)]));
}

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{js,jsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family; a `fontWeight` would make Android pick the system font.
  corePlugins: { fontWeight: false },
  theme: {
    // ThemeProvider sets these variables, so a class needs no dark variant.
    colors: {
      transparent: 'transparent',
      ...mapValues(tokens.palettes.light, (name) => `var(--color-${name})`),
    },
    screens: { narrow: { max: '359px' } },
    fontFamily: tokens.fontFamilies,
    fontSize: tokens.fontSizes,
    extend: {
      borderRadius: tokens.radii,
      spacing: mapValues(tokens.spacing, (name) => `${tokens.spacing[name]}px`),
    },
  },
};
