import { createContext, useContext } from 'react';
import tokens from '../styles/tokens.json';

export const PaletteContext = createContext(tokens.palettes.light);

/** Returns the theme's colours by token name, for props that cannot take a class. */
export function usePalette() {
  return useContext(PaletteContext);
}
