import type { Match } from '@echoes/core';
import { pointsOf, type Point } from '@/components/charts/lines';
import { fitPrices, priceTicks, priceToY, type PriceScale } from '@/components/charts/scale';
import type { Findings } from '@/lib/findings';
import { formatDecimal, formatSignedPct } from '@/lib/format';
import { overlayOf, realisedOf, type Overlay } from './overlay';

/** Inter's figures are about this wide, as a share of the font size. */
export const FIGURE_WIDTH = 0.62;

export interface ChartBox {
  width: number;
  height: number;
  fontSize: number;
}

interface AxisLabel {
  text: string;
  y: number;
}

interface EndTag extends AxisLabel {
  of: 'forward' | 'realised';
}

export interface OverlayLayout {
  overlay: Overlay;
  scale: PriceScale;
  /** The plot's edges, and the x of the window's last close. */
  left: number;
  right: number;
  bottom: number;
  windowEnd: number;
  barSpacing: number;
  lines: Record<'shape' | 'echo' | 'forward' | 'p25' | 'median' | 'p75' | 'realised', Point[]>;
  grid: number[];
  labels: AxisLabel[];
  tags: EndTag[];
  tagHeight: number;
}

export function layOutOverlay(findings: Findings, match: Match, box: ChartBox): OverlayLayout {
  const { width, height, fontSize } = box;
  const { subject } = findings;
  const overlay = overlayOf(findings, match);
  const { candles, shape, echo, forward, fan, realised } = overlay;

  const tagHeight = fontSize * 1.5;
  const bottom = height - fontSize * 2;
  const values = [
    candles.flatMap(({ h, l }) => [h, l]),
    shape,
    echo,
    forward,
    fan.p25,
    fan.p75,
    realised,
  ].flat();
  const scale = fitPrices(
    Math.min(...values),
    Math.max(...values),
    tagHeight * 0.7,
    bottom - tagHeight * 0.7,
  );

  const ticks = priceTicks(scale, fontSize * 2.6);
  const framed = subject.kind === 'window';
  const axis = ticks.prices
    // A fitted line can dip below zero, where there are no prices.
    .filter((value) => !framed || value > 0)
    .map((value) => ({
      text: framed ? formatDecimal(value, ticks.decimals) : formatPercentTick(value, ticks.decimals),
      y: priceToY(scale, value),
    }));

  const tags: EndTag[] = [
    {
      of: 'forward',
      text: formatSignedPct(match.forwardReturnPct),
      y: priceToY(scale, forward[forward.length - 1]),
    },
  ];
  const own = framed ? realisedOf(subject) : null;
  if (own?.outcome) {
    tags.push({
      of: 'realised',
      text: formatSignedPct(own.movePct),
      y: priceToY(scale, realised[realised.length - 1]),
    });
    keepApart(tags, tagHeight + 3, tagHeight / 2, bottom - tagHeight / 2);
  }

  // Sized for a usual tag at least, so that the candles stand still from one match to the next.
  const texts = ['+00.0%', ...[...axis, ...tags].map(({ text }) => text)];
  const right = width - (Math.max(...texts.map(({ length }) => length)) * FIGURE_WIDTH + 1.4) * fontSize;
  const left = fontSize / 2;
  const barSpacing = (right - left) / match.path.length;
  const first = left + barSpacing / 2;
  const windowEnd = first + (match.length - 1) * barSpacing;
  const within = (run: number[]): Point[] => pointsOf({ values: run, from: first, to: windowEnd }, scale);
  const after = (run: number[]): Point[] =>
    pointsOf({ values: run, from: windowEnd, to: windowEnd + (run.length - 1) * barSpacing }, scale);

  return {
    overlay,
    scale,
    left,
    right,
    bottom,
    windowEnd,
    barSpacing,
    lines: {
      shape: within(shape),
      echo: within(echo),
      forward: after(forward),
      p25: after(fan.p25),
      median: after(fan.median),
      p75: after(fan.p75),
      realised: after(realised),
    },
    grid: axis.map(({ y }) => y),
    labels: axis.filter(({ y }) => tags.every((tag) => Math.abs(tag.y - y) > tagHeight)),
    tags,
    tagHeight,
  };
}

function formatPercentTick(value: number, decimals: number): string {
  return `${value > 0 ? '+' : value < 0 ? '−' : ''}${formatDecimal(Math.abs(value), decimals)}%`;
}

/** Pushes two labels `gap` apart, keeping their order and staying between `top` and `bottom`. */
function keepApart(pair: AxisLabel[], gap: number, top: number, bottom: number): void {
  const [upper, lower] = [...pair].sort((a, b) => a.y - b.y);
  if (lower.y - upper.y >= gap) return;
  upper.y = Math.max(top, Math.min(bottom - gap, (upper.y + lower.y - gap) / 2));
  lower.y = upper.y + gap;
}
