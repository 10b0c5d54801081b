import { tickerOf } from '@echoes/core';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { CandleSeries } from '@/components/charts/CandleSeries';
import { fitPrices } from '@/components/charts/scale';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { FONT, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import type { FramedSubject } from '@/lib/findings';
import { formatDateRange, formatPrice } from '@/lib/format';
import { GridLines, ValueAxis, WindowMarks } from './Axes';
import { ChartReader } from './ChartReader';
import type { EchoChartProps } from './OverlayChart';
import { Pager } from './Pager';
import { axisLabels, candleX, plotIn, useAxisFontSize, type Plot } from './plot';
import { echoEpisode, leadInOf, ownEpisode, useEpisodeCandles, type Episode } from './queries';

/** This view has no legend, and takes its room. */
const LEGEND_HEIGHT = 44;
const VOLUME_SHARE = 0.18;
/** Prices that differ by more than this factor are drawn on a log scale. */
const LOG_FROM = 3;

/** The user's real candles over the echo's, lined up candle for candle. The lower chart pages sideways. */
export function StackedCandles({ findings, echoes, ...paging }: EchoChartProps): ReactElement {
  const { t } = useTranslation();
  const { subject } = findings;
  const { index, width } = paging;
  const fontSize = useAxisFontSize();
  const framed = subject.kind === 'window' ? subject : null;
  const height = Math.round((paging.height + LEGEND_HEIGHT) / (framed ? 2 : 1));
  const { own, pages } = useMemo(() => {
    const own = framed && ownEpisode(framed);
    const episodes = echoes.map((match) => echoEpisode(findings, match));
    // Every chart leaves the same room for its prices, so that their candles line up.
    const prices = [...episodes, ...(own ? [own] : [])].map(({ path }) => formatPrice(Math.max(...path)));
    const paneOf = (episode: Episode): Pick<PaneProps, 'episode' | 'plot'> => ({
      episode,
      plot: plotIn({ width, height, fontSize }, leadInOf(episode) + episode.length + episode.horizon, prices),
    });
    return { own: own && paneOf(own), pages: episodes.map(paneOf) };
  }, [findings, framed, echoes, width, height, fontSize]);
  const { episode, plot } = pages[index];
  return (
    <ChartReader findings={findings} match={echoes[index]} plot={plot} leadIn={leadInOf(episode)}>
      {own && <CandlePane {...own} stored={framed?.candles} />}
      <Pager
        {...paging}
        label={t('echo.candlePager')}
        count={echoes.length}
        height={height}
        renderPage={(page) => <CandlePane {...pages[page]} />}
      />
    </ChartReader>
  );
}

interface PaneProps {
  episode: Episode;
  plot: Plot;
  /** The user's own window, which is at hand without the server. */
  stored?: FramedSubject['candles'];
}

const CandlePane = memo(function CandlePane({ episode, plot, stored }: PaneProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { data, error, isFetching, refetch } = useEpisodeCandles(episode);
  const loaded = data ?? (stored && { candles: stored, start: 0 });
  const { width, height, bottom, origin, barSpacing, fontSize } = plot;
  if (!loaded)
    return (
      <View style={[styles.waiting, { height }]}>
        {error && !isFetching ? (
          <FailureNotice error={error} onRetry={() => void refetch()} />
        ) : (
          <LoadingPlaceholder heights={[bottom]} />
        )}
      </View>
    );

  const { symbolId, timeframe, startT, endT, length, horizon } = episode;
  const { candles, start } = loaded;
  const ticker = tickerOf(symbolId);
  const [low, high] = [Math.min(...candles.map(({ l }) => l)), Math.max(...candles.map(({ h }) => h))];
  const volume = { top: bottom * (1 - VOLUME_SHARE), bottom };
  const scale = fitPrices(low, high, 2 * fontSize, volume.top - SPACE.xs, high > low * LOG_FROM);
  const labels = axisLabels(scale, fontSize * 0.8, 'price');
  const from = candleX(plot, leadInOf(episode) - 0.5);
  return (
    <View
      accessible
      role="img"
      aria-label={t('echo.candles', { ticker, dates: formatDateRange(startT, endT, timeframe) })}
    >
      <Svg width={width} height={height}>
        <GridLines plot={plot} labels={labels} />
        <WindowMarks
          {...{ plot, timeframe, horizon, from }}
          dates={episode}
          to={from + length * barSpacing}
          tone={stored ? 'accent' : 'echo'}
        />
        <CandleSeries {...{ candles, barSpacing, scale, volume }} origin={from - start * barSpacing} />
        <ValueAxis plot={plot} labels={labels} />
        <Text
          x={origin + SPACE.sm}
          y={1.4 * fontSize}
          fontFamily={FONT.strong}
          fontSize={fontSize + 1}
          fill={stored ? palette.ownLine : palette.echoText}
        >
          {ticker}
        </Text>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ waiting: { justifyContent: 'center', paddingHorizontal: SPACE.md } });
