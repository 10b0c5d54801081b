import { PALETTES, type Palette } from '@/constants/palette';
import { usePreferences } from '@/services/preferences';

export function usePalette(): Palette {
  return PALETTES[usePreferences(({ scheme }) => scheme)];
}

/** Makes a hook that returns styles built once per theme. */
export function themedStyles<Styles>(build: (palette: Palette) => Styles): () => Styles {
  const styles = { dark: build(PALETTES.dark), light: build(PALETTES.light) };
  return function useStyles() {
    return styles[usePreferences(({ scheme }) => scheme)];
  };
}
