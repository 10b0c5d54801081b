// The geometry that Echo's charts share: a row of candles, values on the right and dates below.
import { priceTicks, priceToY, type PriceScale } from '@/components/charts/scale';
import { useTextScale } from '@/hooks/useTextScale';
import { formatDecimal } from '@/lib/format';

/** About the widths of Inter's figures and spaces, as shares of the font size. */
const FIGURE_WIDTH = 0.62;
const SPACE_WIDTH = 0.4;
/** The strip of dates is this many times the font size high. */
export const DATE_AXIS = 2;

export interface ChartBox {
  width: number;
  height: number;
  fontSize: number;
}

export interface Plot extends ChartBox {
  right: number;
  bottom: number;
  /** Candle `i` of `count` is centred on `origin + (i + 0.5) * barSpacing`. */
  origin: number;
  barSpacing: number;
  count: number;
}

export interface AxisLabel {
  text: string;
  y: number;
}

/** Larger text would leave a phone's chart no room, and its figures are all written out beside it. */
export function useAxisFontSize(): number {
  return 11 * Math.min(1.3, useTextScale());
}

export function textWidth(text: string, fontSize: number): number {
  const spaces = text.split(' ').length - 1;
  return ((text.length - spaces) * FIGURE_WIDTH + spaces * SPACE_WIDTH) * fontSize;
}

/** Leaves room on the right for the widest of `axisTexts`. */
export function plotIn(box: ChartBox, count: number, axisTexts: readonly string[]): Plot {
  const { width, height, fontSize } = box;
  const right = width - Math.max(...axisTexts.map((text) => textWidth(text, fontSize))) - 1.4 * fontSize;
  const origin = fontSize / 2;
  const bottom = height - DATE_AXIS * fontSize;
  return { ...box, right: Math.ceil(right), bottom, origin, barSpacing: (right - origin - 2) / count, count };
}

export function candleX({ origin, barSpacing }: Plot, index: number): number {
  return origin + (index + 0.5) * barSpacing;
}

export function axisLabels(scale: PriceScale, fontSize: number, unit: 'price' | 'percent'): AxisLabel[] {
  const { prices, decimals } = priceTicks(scale, fontSize * 2.6);
  const write = (value: number): string => {
    const size = formatDecimal(Math.abs(value), decimals);
    return unit === 'price' ? size : `${value > 0 ? '+' : value < 0 ? '−' : ''}${size}%`;
  };
  // A fitted line can dip below zero, where there are no prices.
  return prices
    .filter((value) => unit === 'percent' || value > 0)
    .map((value) => ({ text: write(value), y: priceToY(scale, value) }));
}
