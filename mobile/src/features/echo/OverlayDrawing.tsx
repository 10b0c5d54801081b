import type { Match } from '@echoes/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { candlePaths, emptyColumns, writeCandles } from '@/components/charts/candlePaths';
import { priceToY } from '@/components/charts/scale';
import type { Palette } from '@/constants/palette';
import { FONT } from '@/constants/tokens';
import type { Findings } from '@/lib/findings';
import { formatCandleDate } from '@/lib/format';
import { areaBetween, lineThrough, type Point } from '../matches/lines';
import { strokesOf, type Mark } from './marks';
import { drawnSoFar, FIGURE_WIDTH, layOutOverlay, type ChartBox, type OverlayLayout } from './overlayLayout';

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
  const { overlay, scale, left, right, floor, split, pitch, lines, grid } = layout;
  const { candles } = overlay;
  const strokes = strokesOf(palette);
  const row = { from: 0, to: candles.length - 1, origin: left, pitch, density: CANDLE_DENSITY };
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
      <Rect width={split} height={floor} fill={palette.accent} fillOpacity={0.07} />
      <Path
        d={[...grid, floor].map((y) => `M0 ${Math.round(y)}H${right}`).join('')}
        stroke={palette.hairline}
      />
      <Path
        d={`M${split} 0V${floor}M${split} ${priceToY(scale, overlay.origin)}H${right}`}
        stroke={palette.softInk}
        strokeOpacity={0.45}
      />
      {elapsed > 0 && <Path d={areaBetween(soFar(lines.p75), soFar(lines.p25))} fill={palette.echoWash} />}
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
      <Axes
        layout={layout}
        box={box}
        palette={palette}
        dates={timeLabels(findings, match)}
        ended={progress >= 1}
      />
    </G>
  );
}

interface TimeLabels {
  start: string;
  end: string;
  horizon: string;
}

/** The time axis is the user's window, or the match's own under a drawn shape. */
function timeLabels({ subject }: Findings, match: Match): TimeLabels {
  const { startT, endT, timeframe } =
    subject.kind === 'window' ? subject.window : { ...match, timeframe: '1d' as const };
  return {
    start: formatCandleDate(startT, timeframe),
    end: formatCandleDate(endT, timeframe),
    horizon: t('echo.horizon', { horizon: match.path.length - match.length }),
  };
}

interface AxesProps {
  layout: OverlayLayout;
  box: ChartBox;
  palette: Palette;
  dates: TimeLabels;
  ended: boolean;
}

function Axes({ layout, box: { width, fontSize }, palette, dates, ended }: AxesProps): ReactElement {
  const { left, right, floor, split, labels, tags, tagHeight } = layout;
  const tagLeft = right + fontSize * 0.3;
  const tagWidth = width - tagLeft - fontSize * 0.3;
  const column = tagLeft + tagWidth / 2;
  const toBaseline = fontSize * 0.36;
  const dateY = floor + fontSize + toBaseline;
  const bothDatesFit = (dates.start.length + dates.end.length) * FIGURE_WIDTH * fontSize < split - left;
  const endWidth = dates.end.length * FIGURE_WIDTH * fontSize;
  const endDateFits = endWidth < split - left;
  return (
    // A rasterised SVG cannot reach the page's fonts, and takes the fallback.
    <G fontFamily={`${FONT.regular}, sans-serif`} fontSize={fontSize} fill={palette.softInk}>
      {labels.map(({ text, y }) => (
        <Text key={text} x={column} y={y + toBaseline} textAnchor="middle">
          {text}
        </Text>
      ))}
      {ended &&
        tags.map(({ of, text, y }) => (
          <G key={of}>
            <Rect
              x={tagLeft}
              y={y - tagHeight / 2}
              width={tagWidth}
              height={tagHeight}
              rx={tagHeight / 4}
              fill={of === 'forward' ? palette.echoInk : palette.card}
              stroke={of === 'forward' ? palette.echoInk : palette.accentInk}
            />
            <Text
              x={column}
              y={y + toBaseline}
              textAnchor="middle"
              fill={of === 'forward' ? palette.card : palette.accentInk}
              fontFamily={`${FONT.strong}, sans-serif`}
            >
              {text}
            </Text>
          </G>
        ))}
      {bothDatesFit && (
        <Text x={left} y={dateY}>
          {dates.start}
        </Text>
      )}
      <Text x={Math.max(split, left + endWidth / 2)} y={dateY} textAnchor={endDateFits ? 'end' : 'middle'}>
        {dates.end}
      </Text>
      <Text x={right} y={dateY} textAnchor={right - split > fontSize * 3 ? 'end' : 'start'}>
        {dates.horizon}
      </Text>
    </G>
  );
}
