import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette } from '../constants/palettes';

export const PaletteContext = createContext<Palette>(palettes.light);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Makes a hook for a component's styles, which are built once for each palette. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  // Up front: on the web, a rule that arrives later makes the browser restyle every screen.
  const light = StyleSheet.create(build(palettes.light));
  const dark = StyleSheet.create(build(palettes.dark));
  return function useStyles() {
    return usePalette() === palettes.dark ? dark : light;
  };
}
