import type { Match } from '@echoes/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { candlePaths, emptyColumns, writeCandles } from '@/components/charts/candlePaths';
import { areaBetween, drawnSoFar, lineThrough, type Point } from '@/components/charts/lines';
import { priceToY } from '@/components/charts/scale';
import type { Palette } from '@/constants/palette';
import { FONT } from '@/constants/tokens';
import { timeframeOf, type Findings } from '@/lib/findings';
import { formatCandleDate } from '@/lib/format';
import { horizonOf } from '@/src/features/matches';
import { strokesOf, type Mark } from './Legend';
import { FIGURE_WIDTH, layOutOverlay, type ChartBox, type OverlayLayout } from './overlayLayout';

/** The share of `progress` spent on the echo. The rest draws what followed it. */
const ECHO_SHARE = 0.6;
const CANDLE_DENSITY = 4;

interface OverlayDrawingProps extends ChartBox {
  findings: Findings;
  match: Match;
  palette: Palette;
  /** From 0 to 1, draws the echo in and then what followed. The scale stands still throughout. */
  progress?: number;
}

/**
 * The overlay from (0, 0) to (width, height), for use inside an Svg. It has no hooks and no styles,
 * only SVG attributes, so that it also survives being rasterised for an export.
 */
export function OverlayDrawing({
  findings,
  match,
  palette,
  progress = 1,
  ...box
}: OverlayDrawingProps): ReactElement {
  const layout = layOutOverlay(findings, match, box);
  const { overlay, scale, left, right, bottom, windowEnd, barSpacing, lines, grid } = layout;
  const { candles } = overlay;
  const strokes = strokesOf(palette);
  const row = { from: 0, to: candles.length - 1, origin: left, barSpacing, density: CANDLE_DENSITY };
  const bodies = candlePaths(writeCandles(emptyColumns(candles.length), candles), row, scale);

  const elapsed = (progress - ECHO_SHARE) / (1 - ECHO_SHARE);
  const horizon = lines.forward.length - 1;
  // The realised path may be shorter than the horizon, and keeps pace with the others.
  const soFar = (points: Point[]): Point[] => drawnSoFar(points, (elapsed * horizon) / (points.length - 1));
  const echo = drawnSoFar(lines.echo, progress / ECHO_SHARE);
  const forward = soFar(lines.forward);
  const realised = soFar(lines.realised);
  const line = (mark: Mark, points: Point[]): ReactElement | false =>
    points.length > 1 && <Path d={lineThrough(points)} {...strokes[mark]} />;
  const tip = (mark: Mark, point: Point | undefined): ReactElement | undefined =>
    point && <Circle cx={point[0]} cy={point[1]} r={3} fill={strokes[mark].stroke} />;

  return (
    <G fill="none" strokeLinejoin="round">
      <Rect width={windowEnd} height={bottom} fill={palette.accent} fillOpacity={0.07} />
      <Path
        d={[...grid, bottom].map((y) => `M0 ${Math.round(y)}H${right}`).join('')}
        stroke={palette.hairline}
      />
      <Path
        d={`M${windowEnd} 0V${bottom}M${windowEnd} ${priceToY(scale, overlay.origin)}H${right}`}
        stroke={palette.mutedText}
        strokeOpacity={0.45}
      />
      {elapsed > 0 && <Path d={areaBetween(soFar(lines.p75), soFar(lines.p25))} fill={palette.echoTint} />}
      {candles.length > 0 && (
        <G transform={`scale(${1 / CANDLE_DENSITY})`}>
          <Path d={bodies.rising} fill={palette.risingCandle} />
          <Path d={bodies.falling} fill={palette.fallingCandle} />
        </G>
      )}
      {line('shape', lines.shape)}
      {line('median', soFar(lines.median))}
      {line('realised', realised)}
      {line('echo', echo)}
      {line('forward', forward)}
      {tip('realised', realised.at(-1))}
      {tip('forward', forward.at(-1) ?? echo.at(-1))}
      <Axes {...{ findings, match, layout, palette, progress }} {...box} />
    </G>
  );
}

interface AxesProps extends OverlayDrawingProps {
  layout: OverlayLayout;
}

/** The overlay's text. Its dates are the user's window's, or the match's own under a drawn shape. */
function Axes({ findings, match, layout, palette, progress = 1, width, fontSize }: AxesProps): ReactElement {
  const { startT, endT } = findings.subject.kind === 'window' ? findings.subject.window : match;
  const [start, end] = [startT, endT].map((time) => formatCandleDate(time, timeframeOf(findings)));
  const { left, right, bottom, windowEnd, labels, tags, tagHeight } = layout;
  const tagLeft = right + fontSize * 0.3;
  const tagWidth = width - tagLeft - fontSize * 0.3;
  const column = tagLeft + tagWidth / 2;
  const toBaseline = fontSize * 0.36;
  const dateY = bottom + fontSize + toBaseline;
  const bothDatesFit = (start.length + end.length) * FIGURE_WIDTH * fontSize < windowEnd - left;
  const endWidth = end.length * FIGURE_WIDTH * fontSize;
  const endDateFits = endWidth < windowEnd - left;
  return (
    // A rasterised SVG cannot reach the page's fonts, and takes the fallback.
    <G fontFamily={`${FONT.regular}, sans-serif`} fontSize={fontSize} fill={palette.mutedText}>
      {labels.map(({ text, y }) => (
        <Text key={text} x={column} y={y + toBaseline} textAnchor="middle">
          {text}
        </Text>
      ))}
      {progress >= 1 &&
        tags.map(({ of, text, y }) => (
          <G key={of}>
            <Rect
              x={tagLeft}
              y={y - tagHeight / 2}
              width={tagWidth}
              height={tagHeight}
              rx={tagHeight / 4}
              fill={of === 'forward' ? palette.echoText : palette.card}
              stroke={of === 'forward' ? palette.echoText : palette.accentText}
            />
            <Text
              x={column}
              y={y + toBaseline}
              textAnchor="middle"
              fill={of === 'forward' ? palette.card : palette.accentText}
              fontFamily={`${FONT.strong}, sans-serif`}
            >
              {text}
            </Text>
          </G>
        ))}
      {bothDatesFit && (
        <Text x={left} y={dateY}>
          {start}
        </Text>
      )}
      <Text
        x={Math.max(windowEnd, left + endWidth / 2)}
        y={dateY}
        textAnchor={endDateFits ? 'end' : 'middle'}
      >
        {end}
      </Text>
      <Text x={right} y={dateY} textAnchor={right - windowEnd > fontSize * 3 ? 'end' : 'start'}>
        {t('echo.horizon', { horizon: horizonOf(match) })}
      </Text>
    </G>
  );
}
