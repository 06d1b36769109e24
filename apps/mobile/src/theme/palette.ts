// Gives components the palette that matches the system's light or dark setting.
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DAY, NIGHT, type Palette } from './tokens';

export const PaletteContext = createContext(DAY);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Builds a style sheet once for each palette, and returns the hook that picks between the two. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet,
): () => Sheet {
  const day = StyleSheet.create(build(DAY));
  const night = StyleSheet.create(build(NIGHT));
  return function useStyles() {
    return usePalette().dark ? night : day;
  };
}
