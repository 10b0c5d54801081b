import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { PALETTES, type ColourScheme } from '@/constants/palette';
import { FONT } from '@/constants/tokens';

export function paperTheme(scheme: ColourScheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[scheme];
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONT.regular } }),
    colors: {
      ...base.colors,
      primary: palette.accentFill,
      onPrimary: palette.onAccent,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.well,
      onSurface: palette.ink,
      onSurfaceVariant: palette.softInk,
      inverseSurface: palette.ink,
      inverseOnSurface: palette.page,
      error: palette.fallingInk,
    },
  };
}

export function navigationTheme(scheme: ColourScheme): Theme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { accentInk, page, bar, ink, hairline } = PALETTES[scheme];
  return {
    ...base,
    colors: { ...base.colors, primary: accentInk, background: page, card: bar, text: ink, border: hairline },
  };
}
