import { bandOf, quartiles, type MoveRange, type Trial } from '@echoes/core';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import Svg, { Path, Text } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { CROSSHAIR_HOLD_MS, CrosshairArea } from '@/components/charts/Crosshair';
import { fitPrices, priceToY } from '@/components/charts/scale';
import { Panel } from '@/components/ui/Panel';
import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { formatCandleDate } from '@/lib/format';
import {
  AxisFont,
  axisLabels,
  bandLegend,
  candleX,
  dateBaseline,
  dotPath,
  GridLines,
  Legend,
  plotIn,
  strokesOf,
  useAxisFontSize,
  ValueAxis,
  type Plot,
} from '@/src/features/echo';
import { TrialRow, type TrialsProps } from './TrialList';

const HEIGHT = 230;
/** The axis reaches at most this many usual ranges from zero, so that one wild trial cannot flatten the rest. */
const MOST_RANGES = 2;

/** Each trial's range as a bar, and the real move as a dot. A tap opens a trial, and a held finger reads them. */
export function TrialChart({
  ticker,
  trials,
  timeframe,
  onOpen,
}: TrialsProps & { ticker: string }): ReactElement {
  const { t } = useTranslation();
  const fontSize = useAxisFontSize();
  const [width, setWidth] = useState(320);
  const [read, setRead] = useState(Infinity);
  const plot = useMemo(
    () => plotIn({ width, height: HEIGHT, fontSize }, trials.length, ['+100%']),
    [width, fontSize, trials.length],
  );
  const { origin, barSpacing, count } = plot;
  const trialAt = (index: number): Trial => trials[clamp(index, 0, count - 1)];
  const openAt = (x: number): void => onOpen(trialAt(Math.floor((x - origin) / barSpacing)));
  const tap = Gesture.Tap()
    .withTestId('trial-tap')
    .maxDuration(CROSSHAIR_HOLD_MS)
    .maxDistance(SPACE.sm)
    .onStart(({ x }) => scheduleOnRN(openAt, x));
  return (
    <Panel flush>
      <TrialRow trial={trialAt(read)} timeframe={timeframe} onOpen={onOpen} />
      <CrosshairArea
        {...{ origin, barSpacing, count }}
        onChange={(index) => index !== null && setRead(index)}
      >
        <GestureDetector gesture={tap} touchAction="manipulation">
          <View
            accessible
            role="img"
            aria-label={t('record.chart', { ticker })}
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
          >
            <TrialDrawing trials={trials} timeframe={timeframe} plot={plot} />
          </View>
        </GestureDetector>
      </CrosshairArea>
      <Legend
        entries={[
          ...bandLegend(),
          { marks: ['held'], label: t('echo.legend.realised', { name: ticker }) },
          { marks: ['missed'], label: t('record.band.outside') },
        ]}
      />
    </Panel>
  );
}

const TrialDrawing = memo(function TrialDrawing({
  trials,
  timeframe,
  plot,
}: Omit<TrialsProps, 'onOpen'> & { plot: Plot }): ReactElement {
  const palette = usePalette();
  const strokes = strokesOf(palette);
  const { width, height, origin, right, bottom, barSpacing, fontSize } = plot;
  const reach = MOST_RANGES * quartiles(trials.map(({ range }) => range.p90 - range.p10)).median;
  const moves = trials.flatMap(({ range, realisedPct }) => [range.p10, range.p90, realisedPct]);
  const [low, high] = [Math.max(-reach, Math.min(0, ...moves)), Math.min(reach, Math.max(0, ...moves))];
  const scale = fitPrices(low, high, fontSize, bottom - fontSize);
  const labels = axisLabels(scale, fontSize, 'percent');
  const yOf = (movePct: number): number => priceToY(scale, clamp(movePct, low, high));

  const barWidth = barSpacing < 4 ? barSpacing : Math.min(SPACE.lg, barSpacing - 1);
  const bars = (from: keyof MoveRange, to: keyof MoveRange): string =>
    trials
      .map(
        ({ range }, i) =>
          `M${candleX(plot, i) - barWidth / 2} ${yOf(range[from])}h${barWidth}V${yOf(range[to])}h${-barWidth}`,
      )
      .join('');
  const radius = clamp(barSpacing / 2, 1.6, 3);
  const dots = (outside: boolean): string =>
    trials
      .map((trial, i) =>
        (bandOf(trial) === 'outside') === outside
          ? dotPath(candleX(plot, i), yOf(trial.realisedPct), radius)
          : '',
      )
      .join('');
  const [first, last] = [trials[0], trials[trials.length - 1]].map(({ endT }) =>
    formatCandleDate(endT, timeframe),
  );

  return (
    <Svg width={width} height={height} fill="none">
      <GridLines plot={plot} labels={labels} />
      <Path {...strokes.band} d={bars('p10', 'p90')} />
      <Path {...strokes.band} d={bars('p25', 'p75')} />
      <Path d={`M0 ${yOf(0)}H${right}`} stroke={palette.mutedText} strokeOpacity={0.45} />
      <Path {...strokes.held} d={dots(false)} />
      <Path {...strokes.missed} d={dots(true)} />
      <ValueAxis plot={plot} labels={labels} />
      <AxisFont plot={plot}>
        <Text x={origin} y={dateBaseline(plot)}>
          {first}
        </Text>
        <Text x={right} y={dateBaseline(plot)} textAnchor="end">
          {last}
        </Text>
      </AxisFont>
    </Svg>
  );
});
