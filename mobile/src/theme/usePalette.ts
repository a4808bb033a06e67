import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './tokens';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Builds a style sheet for light and one for dark, and gives a hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(LIGHT_PALETTE));
  const dark = StyleSheet.create(build(DARK_PALETTE));
  return function useStyles() {
    return usePalette() === DARK_PALETTE ? dark : light;
  };
}
