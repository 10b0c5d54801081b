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
      surfaceVariant: palette.mutedFill,
      outline: palette.mutedFill,
      onSurface: palette.mainText,
      onSurfaceVariant: palette.mutedText,
      inverseSurface: palette.mainText,
      inverseOnSurface: palette.page,
      error: palette.fallingText,
    },
  };
}

export function navigationTheme(scheme: ColourScheme): Theme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { accentText, page, bar, mainText, hairline } = PALETTES[scheme];
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: accentText,
      background: page,
      card: bar,
      text: mainText,
      border: hairline,
    },
  };
}
