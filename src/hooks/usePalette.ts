import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette } from '../constants/palettes';

export const PaletteContext = createContext<Palette>(palettes.light);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Makes a hook for a component's styles, which are built once for each palette. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
