export type ColourScheme = 'dark' | 'light';

const dark = {
  page: '#0a0a15',
  bar: '#121220',
  card: '#1a1a2e',
  /** Tracks, skeletons and other quiet fills. */
  well: '#26263f',
  hairline: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  ink: '#e6e6f0',
  softInk: '#a0a0b0',
  accent: '#8a2be2',
  /** The accent as a fill under `onAccent` text. */
  accentFill: '#8a2be2',
  accentInk: '#a78bfa',
  accentWash: 'rgba(138, 43, 226, 0.16)',
  onAccent: '#ffffff',
  echo: '#4cc9f0',
  echoInk: '#4cc9f0',
  echoWash: 'rgba(76, 201, 240, 0.16)',
  risingCandle: '#16a34a',
  fallingCandle: '#dc2626',
  risingInk: '#6ee7b7',
  fallingInk: '#fca5a5',
  cautionInk: '#fcd34d',
  cautionFill: '#78350f',
};

export type Palette = typeof dark;

const light: Palette = {
  ...dark,
  page: '#f8fafc',
  bar: '#ffffff',
  card: '#ffffff',
  well: '#e2e8f0',
  hairline: 'rgba(203, 213, 225, 0.6)',
  scrim: 'rgba(15, 23, 42, 0.45)',
  ink: '#1e293b',
  softInk: '#64748b',
  accent: '#6366f1',
  accentFill: '#4f46e5',
  accentInk: '#4f46e5',
  accentWash: 'rgba(99, 102, 241, 0.12)',
  echo: '#3b82f6',
  echoInk: '#1d4ed8',
  echoWash: 'rgba(59, 130, 246, 0.14)',
  risingInk: '#065f46',
  fallingInk: '#991b1b',
  cautionInk: '#92400e',
  cautionFill: '#fef3c7',
};

export const PALETTES: Record<ColourScheme, Palette> = { dark, light };

export function toneOfMove(movePct: number): keyof Palette {
  return movePct > 0 ? 'risingInk' : movePct < 0 ? 'fallingInk' : 'softInk';
}
