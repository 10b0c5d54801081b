// The overlay's layers, for use inside an Svg. They have only SVG attributes, so they survive an export.
import { scaledMoves } from '@echoes/core';
import { memo, useId, type ReactElement, type ReactNode } from 'react';
import { Circle, ClipPath, G, Path, Rect } from 'react-native-svg';
import { CandleSeries } from '@/components/charts/CandleSeries';
import { drawnSoFar, lineThrough, type Point } from '@/components/charts/lines';
import { usePalette } from '@/hooks/usePalette';
import { timeframeOf, type Findings } from '@/lib/findings';
import { bandTraces } from '@/src/features/matches';
import { GridLines, ValueAxis, WindowMarks } from './Axes';
import { strokesOf, type Mark } from './Legend';
import { echoValues } from './overlay';
import { endTags, layOutOverlay, type Echo, type OverlayLayout } from './overlayLayout';
import type { ChartBox, Plot } from './plot';

/** The share of `progress` spent on the echo. The rest draws what followed it. */
const ECHO_SHARE = 0.6;

interface LayerProps {
  layout: OverlayLayout;
  /** From 0 to 1, draws the echo in and then what followed. */
  progress?: number;
}

/** As many of the horizon's steps as have been drawn. */
function stepsSoFar<Step>(steps: Step[], { layout, progress = 1 }: LayerProps): Step[] {
  const elapsed = (progress - ECHO_SHARE) / (1 - ECHO_SHARE);
  return elapsed > 0 ? steps.slice(0, 1 + Math.round(elapsed * layout.horizon)) : [];
}

function pathSoFar(moves: number[], layer: LayerProps): Point[] {
  return stepsSoFar(moves, layer).map((move, step) => layer.layout.after(step, move));
}

/** The user's candles or shape, the range, and what really followed. */
export const OwnLayer = memo(function OwnLayer(layer: LayerProps): ReactElement {
  const palette = usePalette();
  const { findings, dates, horizon, plot, scale, labels, own, steps, realised, within, after } = layer.layout;
  const { subject } = findings;
  const [endX, endY] = after(0, 0);
  return (
    <>
      <GridLines plot={plot} labels={labels} />
      <WindowMarks
        {...{ plot, dates, horizon }}
        timeframe={timeframeOf(findings)}
        from={0}
        to={endX}
        tone="accent"
      />
      <WithinPlot plot={plot}>
        {bandTraces(stepsSoFar(steps, layer), after, palette).map((band, index) => (
          <Path key={index} {...band} />
        ))}
        <Path d={`M${endX} ${endY}H${plot.right}`} stroke={palette.mutedText} strokeOpacity={0.45} />
        {subject.kind === 'window' ? (
          <CandleSeries
            candles={subject.candles}
            origin={plot.origin}
            barSpacing={plot.barSpacing}
            scale={scale}
          />
        ) : (
          <MarkLine mark="own" points={within(own)} />
        )}
        <MarkLine tipped mark="own" points={pathSoFar(realised?.moves ?? [], layer)} />
      </WithinPlot>
    </>
  );
});

/** One echo, and dashed what followed it. */
export function EchoLayer({ match, ...layer }: LayerProps & { match: Echo }): ReactElement {
  const { layout, progress = 1 } = layer;
  const echo = layout.within(echoValues(layout.findings.subject, match));
  return (
    <WithinPlot plot={layout.plot}>
      <MarkLine
        tipped={progress <= ECHO_SHARE}
        mark="echo"
        points={drawnSoFar(echo, progress / ECHO_SHARE)}
      />
      <MarkLine tipped mark="forward" points={pathSoFar(scaledMoves(match), layer)} />
    </WithinPlot>
  );
}

interface OverlayDrawingProps extends ChartBox {
  findings: Findings;
  match: Echo;
  progress: number;
}

/** Every layer at once, as an export shows them. The tags wait for their lines. */
export function OverlayDrawing({ findings, match, progress, ...box }: OverlayDrawingProps): ReactElement {
  const layout = layOutOverlay(findings, [match], box);
  return (
    <>
      <OwnLayer layout={layout} progress={progress} />
      <EchoLayer layout={layout} progress={progress} match={match} />
      <ValueAxis
        plot={layout.plot}
        labels={layout.labels}
        tags={progress < 1 ? [] : endTags(layout, match)}
      />
    </>
  );
}

function WithinPlot({ plot, children }: { plot: Plot; children: ReactNode }): ReactElement {
  const id = useId();
  return (
    <>
      <ClipPath id={id}>
        <Rect width={plot.right} height={plot.bottom} />
      </ClipPath>
      <G clipPath={`url(#${id})`} fill="none" strokeLinejoin="round">
        {children}
      </G>
    </>
  );
}

function MarkLine({ mark, points, tipped }: { mark: Mark; points: Point[]; tipped?: boolean }): ReactNode {
  const stroke = strokesOf(usePalette())[mark];
  if (points.length < 2) return null;
  const [x, y] = points[points.length - 1];
  return (
    <>
      <Path {...stroke} d={lineThrough(points)} />
      {tipped && <Circle cx={x} cy={y} r={3} fill={stroke.stroke} />}
    </>
  );
}
