// Worklets, so that a chart can lay itself out on the UI thread. They are plain functions elsewhere.

/** Maps the prices `low`..`high` onto the heights `bottom`..`top`. */
export interface PriceScale {
  low: number;
  high: number;
  top: number;
  bottom: number;
  log: boolean;
}

/** Gives a flat range some height, so that it is drawn through the middle. */
export function fitPrices(low: number, high: number, top: number, bottom: number, log = false): PriceScale {
  'worklet';
  const room = high > low ? 0 : Math.abs(low) / 100 || 1;
  return { low: low - room, high: high + room, top, bottom, log };
}

export function priceToY({ low, high, top, bottom, log }: PriceScale, price: number): number {
  'worklet';
  const share = log ? Math.log(price / low) / Math.log(high / low) : (price - low) / (high - low);
  return bottom + (top - bottom) * share;
}

export function yToPrice({ low, high, top, bottom, log }: PriceScale, y: number): number {
  'worklet';
  const share = (y - bottom) / (top - bottom);
  return log ? low * (high / low) ** share : low + (high - low) * share;
}

/** The smallest of 1, 2, 5, 10, 20… (and their tenths) that is at least `least`. */
function roundStep(least: number): number {
  'worklet';
  const power = 10 ** Math.floor(Math.log10(least));
  const digits = least / power;
  return power * (digits <= 1 ? 1 : digits <= 2 ? 2 : digits <= 5 ? 5 : 10);
}

export interface PriceTicks {
  /** Ascending. */
  prices: number[];
  /** Enough to tell them apart. */
  decimals: number;
}

/** Round prices within the scale, at least `minGap` apart on screen. */
export function priceTicks(scale: PriceScale, minGap: number): PriceTicks {
  'worklet';
  const prices: number[] = [];
  let decimals = 0;
  // On a log scale the step widens on the way up.
  const stepAt = (price: number): number => yToPrice(scale, priceToY(scale, price) - minGap) - price;
  let least = scale.low;
  while (prices.length < 40) {
    const step = roundStep(stepAt(scale.log ? least : scale.low));
    const price = Number((Math.ceil(least / step - 1e-6) * step).toPrecision(12));
    if (!(price <= scale.high)) break;
    prices.push(price);
    decimals = Math.max(decimals, Math.ceil(-Math.log10(step) - 1e-6));
    least = price + stepAt(price);
  }
  return { prices, decimals };
}
