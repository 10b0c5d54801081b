import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useMouseHover } from '@/components/charts/Crosshair';
import { SPACE } from '@/constants/tokens';
import type { Series } from '@/hooks/queries/series';
import { formatPrice } from '@/lib/format';
import { fitToWidth } from './actions';
import { BROWSER_STYLES, useMouseWheel } from './browser';
import { CandleLayer } from './CandleLayer';
import { CandleReadout } from './CandleReadout';
import { CrosshairLayer } from './CrosshairLayer';
import { useChartGestures } from './gestures';
import { Contained, LiveLabel, useLineHeight } from './LiveLabel';
import { OffscreenButtons } from './OffscreenButtons';
import { layOutPlot, snapCrosshair } from './plotLayout';
import { PriceAxis } from './PriceAxis';
import { TimeAxis } from './TimeAxis';
import type { Chart } from './useChart';
import { WindowCount, WindowHandle, WindowHighlight } from './WindowLayer';

/** The width of one of Inter's tabular digits, as a share of its line's height. */
const DIGIT_WIDTH = 0.48;
const LEAST_PRICE_DIGITS = 6;
const VOLUME_SHARE = 0.16;

interface FrameChartProps {
  chart: Chart;
  series: Series;
  log: boolean;
}

export const FrameChart = memo(function FrameChart({ chart, series, log }: FrameChartProps): ReactElement {
  const { candles: newest, timeframe } = series;
  const { t } = useTranslation();
  const lineHeight = useLineHeight('caption');
  const { digits, hasVolume, lastClose } = useMemo(() => {
    const extremes = [Math.min(...newest.map(({ l }) => l)), Math.max(...newest.map(({ h }) => h))];
    return {
      digits: Math.max(LEAST_PRICE_DIGITS, ...extremes.map((price) => formatPrice(price).length - 0.5)),
      hasVolume: newest.some(({ v }) => !!v),
      lastClose: newest[newest.length - 1].c,
    };
  }, [newest]);
  const priceWidth = Math.ceil(digits * DIGIT_WIDTH * lineHeight);
  const axisWidth = priceWidth + SPACE.sm + SPACE.xs;

  const [{ width, height }, setPlot] = useState({ width: 0, height: 0 });
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // On the web, a screen that another covers measures as nothing.
    if (layout.width === 0) return;
    const plot = {
      width: Math.floor(layout.width - axisWidth),
      height: Math.floor(layout.height - lineHeight - SPACE.sm),
    };
    scheduleOnUI(fitToWidth, chart, plot.width);
    setPlot(plot);
  };

  const { view, columns, crosshair } = chart;
  const volumeHeight = hasVolume ? Math.round(height * VOLUME_SHARE) : 0;
  const layout = useDerivedValue(() =>
    layOutPlot(columns.get(), view.get(), { height, headroom: lineHeight, log, volumeHeight }),
  );
  const crosshairPoint = useDerivedValue(() => snapCrosshair(layout.get(), crosshair.get()));
  const surface = useRef<View>(null);
  useMouseWheel(surface, chart);
  useMouseHover(surface, crosshair);
  const gestures = useChartGestures(chart, surface, height);

  const layers = { chart, layout, width, height, crosshairPoint, timeframe, lineHeight };
  return (
    <View style={styles.chart}>
      <CandleReadout {...layers} series={series} priceWidth={priceWidth} />
      <View style={[styles.body, { minHeight: 80 + 5 * lineHeight }]}>
        <GestureDetector gesture={gestures} touchAction="pan-y">
          <View ref={surface} testID="chart" collapsable={false} onLayout={onLayout} style={styles.surface}>
            {width > 0 && (
              <>
                <TimeAxis {...layers} />
                <PriceAxis {...layers} lastClose={lastClose} />
                <Contained style={[styles.plot, { width, height }]}>
                  <LiveLabel
                    variant="caption"
                    tone="mutedText"
                    style={[styles.waiting, { top: height / 4 }]}
                    read={() => {
                      'worklet';
                      return layout.get().scale === null;
                    }}
                    format={(blank) => ({ text: blank ? t('frame.waiting') : '' })}
                  />
                  <WindowHighlight chart={chart} plotWidth={width} />
                  {hasVolume && <CandleLayer {...layers} shows="volume" height={volumeHeight} />}
                  <CandleLayer {...layers} shows="prices" />
                  <WindowHandle chart={chart} part="start" timeframe={timeframe} />
                  <WindowHandle chart={chart} part="end" timeframe={timeframe} />
                  <WindowCount chart={chart} lineHeight={lineHeight} />
                </Contained>
                <CrosshairLayer {...layers} />
              </>
            )}
          </View>
        </GestureDetector>
        {width > 0 && <OffscreenButtons chart={chart} plotWidth={width} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { flexGrow: 1, gap: SPACE.sm },
  body: { flexGrow: 1 },
  surface: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  waiting: { position: 'absolute', width: '100%', textAlign: 'center' },
  plot: { overflow: 'hidden', ...BROWSER_STYLES.plot },
});
