// A span's context. Each label is null where too few candles lead up to the span's end.
import { TREND_CANDLES, type Trend, type Volatility } from '@echoes/core';
import { volatilityAt } from '../indexing/flags';
import { closesOf, lastIndexOf, type Span } from './span';

const FLAT_SLOPE_PCT = 0.05;

export function trendOf(span: Span): Trend | null {
  if (lastIndexOf(span) < TREND_CANDLES) return null;
  const closes = closesOf(span, TREND_CANDLES + 1);
  let earlier = 0;
  let later = 0;
  for (let i = 0; i < TREND_CANDLES; i++) {
    earlier += closes[i];
    later += closes[i + 1];
  }
  const slopePct = 100 * (later / TREND_CANDLES / (earlier / TREND_CANDLES) - 1);
  if (slopePct > FLAT_SLOPE_PCT) return 'up';
  return slopePct < -FLAT_SLOPE_PCT ? 'down' : 'flat';
}

export function volatilityOf(span: Span): Volatility | null {
  return volatilityAt(span.series, lastIndexOf(span));
}
