import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useEffect, useLayoutEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaletteContext } from '../../shared/hooks/usePalette.js';
import { useRuntime } from '../../shared/hooks/useRuntime.js';
import { useSettings } from '../../shared/hooks/useSettings.js';
import { applyDigitStyle } from '../../shared/i18n/i18n.js';
import tokens from '../../shared/styles/tokens.json';

function createRootStyle(palette) {
  const variables = Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]);
  return [vars(Object.fromEntries(variables)), { direction: 'rtl' }];
}

const ROOT_STYLES = {
  light: createRootStyle(tokens.palettes.light),
  dark: createRootStyle(tokens.palettes.dark),
};

/** Applies the display settings: the colour scheme and the digit style. */
export function ThemeProvider({ children }) {
  const { systemUi, reportCrash } = useRuntime().services;
  const { colorScheme, digitStyle } = useSettings();
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = colorScheme === 'system' ? systemTheme : colorScheme;
  const palette = tokens.palettes[theme];

  useLayoutEffect(() => applyDigitStyle(digitStyle), [digitStyle]);

  useEffect(() => {
    systemUi
      .applyTheme({ colorScheme, backgroundColor: palette.background })
      .catch((error) => reportCrash(error, { operation: 'applyTheme' }));
  }, [systemUi, reportCrash, colorScheme, palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={ROOT_STYLES[theme]}>
        {children}
      </View>
    </PaletteContext>
  );
}
