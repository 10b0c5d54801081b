import { tickerOf, type Match } from '@echoes/core';
import type { Findings } from '@/lib/findings';

/** "echo-BTC-TSLA-2013-05-30". A ticker may hold characters that a path must not. */
export function baseNameOf(subject: Findings['subject'], match: Match): string {
  const source = subject.kind === 'window' ? tickerOf(subject.window.symbolId) : 'shape';
  const day = new Date(match.endT).toISOString().slice(0, 10);
  return `echo-${source}-${match.ticker}-${day}`.replace(/[^\w-]/g, '_');
}
