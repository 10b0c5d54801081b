// What the overlay shows, in the unit of its axis: prices for a framed window, and for a drawn shape
// percentages from the match's last close.
import { percentChange, type Candle, type Match, type Outcome } from '@echoes/core';
import type { Findings, FramedSubject } from '@/lib/findings';
import { fanOf, fitOnto, forwardMoves, pricesFrom, windowCloses, type Fan } from '@/src/features/matches';

export interface Overlay {
  candles: Candle[];
  shape: number[];
  echo: number[];
  /** The window's last close. The forward path, the fan and the realised path all start on it. */
  origin: number;
  forward: number[];
  fan: Fan;
  realised: number[];
}

export function overlayOf({ subject, matches }: Findings, match: Match): Overlay {
  const closes = windowCloses(match);
  const moves = forwardMoves(match);
  const fan = fanOf(matches);
  if (subject.kind === 'shape') {
    const echo = closes.map((close) => percentChange(closes[closes.length - 1], close));
    const shape = fitOnto(subject.points, echo);
    return { candles: [], shape, echo, origin: 0, forward: moves, fan, realised: [] };
  }
  const own = subject.candles.map(({ c }) => c);
  const origin = own[own.length - 1];
  return {
    candles: subject.candles,
    shape: [],
    echo: fitOnto(closes, own),
    origin,
    forward: pricesFrom(origin, moves),
    fan: {
      p25: pricesFrom(origin, fan.p25),
      median: pricesFrom(origin, fan.median),
      p75: pricesFrom(origin, fan.p75),
    },
    realised: pricesFrom(origin, realisedOf(subject)?.moves ?? []),
  };
}

interface Realised {
  /** Percentage moves from the window's last close, starting with its own 0. */
  moves: number[];
  movePct: number;
  /** Null while the horizon is still running. */
  outcome: Outcome | null;
}

/** What the user's own symbol has done since the window, if anything. */
export function realisedOf({ window, source: { path, outcome } }: FramedSubject): Realised | null {
  const passed = path.length - window.length;
  // A whole horizon without an outcome holds a break in the prices, which is no market move.
  if (passed <= 0 || (passed >= window.horizon && outcome === null)) return null;
  const moves = forwardMoves({ path, length: window.length });
  return { moves, movePct: outcome?.forwardReturnPct ?? moves[passed], outcome };
}
