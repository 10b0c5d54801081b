export type ColourScheme = 'dark' | 'light';

const dark = {
  page: '#0a0a15',
  bar: '#121220',
  card: '#1a1a2e',
  /** Tracks, skeletons and other quiet fills. */
  mutedFill: '#26263f',
  hairline: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  mainText: '#e6e6f0',
  mutedText: '#a0a0b0',
  accent: '#8a2be2',
  /** The accent as a fill under `onAccent` text. */
  accentFill: '#8a2be2',
  accentText: '#a78bfa',
  accentTint: 'rgba(138, 43, 226, 0.16)',
  onAccent: '#ffffff',
  /** The user's own prices as a line beside an echo's. The light accent would pass for the echo's blue. */
  ownLine: '#c084fc',
  echo: '#4cc9f0',
  echoText: '#4cc9f0',
  echoTint: 'rgba(76, 201, 240, 0.16)',
  risingCandle: '#16a34a',
  fallingCandle: '#dc2626',
  risingText: '#6ee7b7',
  fallingText: '#fca5a5',
  cautionText: '#fcd34d',
  cautionFill: '#78350f',
};

export type Palette = typeof dark;

const light: Palette = {
  ...dark,
  page: '#f8fafc',
  bar: '#ffffff',
  card: '#ffffff',
  mutedFill: '#e2e8f0',
  hairline: 'rgba(203, 213, 225, 0.6)',
  scrim: 'rgba(15, 23, 42, 0.45)',
  mainText: '#1e293b',
  mutedText: '#64748b',
  accent: '#6366f1',
  accentFill: '#4f46e5',
  accentText: '#4f46e5',
  accentTint: 'rgba(99, 102, 241, 0.12)',
  ownLine: '#86198f',
  echo: '#3b82f6',
  echoText: '#1d4ed8',
  echoTint: 'rgba(59, 130, 246, 0.14)',
  risingText: '#065f46',
  fallingText: '#991b1b',
  cautionText: '#92400e',
  cautionFill: '#fef3c7',
};

export const PALETTES: Record<ColourScheme, Palette> = { dark, light };

/** A move that reads "0.0%" is flat, and takes no sign, arrow or colour. */
export function directionOf(movePct: number): 'up' | 'down' | 'flat' {
  return Math.abs(movePct) < 0.05 ? 'flat' : movePct > 0 ? 'up' : 'down';
}

export function toneOfMove(movePct: number): keyof Palette {
  return ({ up: 'risingText', down: 'fallingText', flat: 'mutedText' } as const)[directionOf(movePct)];
}
