import { BROWSER_TEXT_SCALE } from './browserTextScale';

export const SPACE = { hair: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const RADIUS = { small: 6, card: 12, sheet: 20, pill: 999 } as const;
export const DURATION_MS = { normal: 220, slow: 350 } as const;

export const SIZE = {
  touch: 44,
  button: 48,
  /** From this width the tabs become a side rail. */
  wideFrom: 768,
  column: 720,
  wideColumn: 1200,
  sheet: 480,
} as const;

export const FONT = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heavy: 'Inter_700Bold',
} as const;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function typeStyle(fontFamily: string, size: number, lineHeight: number): TypeStyle {
  return { fontFamily, fontSize: size * BROWSER_TEXT_SCALE, lineHeight: lineHeight * BROWSER_TEXT_SCALE };
}

export const TYPE = {
  title: typeStyle(FONT.heavy, 20, 28),
  heading: typeStyle(FONT.strong, 16, 22),
  body: typeStyle(FONT.regular, 15, 22),
  caption: typeStyle(FONT.regular, 12, 16),
} as const;
