import type { OverviewResponse } from '@echoes/core';
import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnUI } from 'react-native-worklets';
import { fitPrices, priceToY } from '@/components/charts/scale';
import { Label } from '@/components/ui/Label';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/tokens';
import { useClaimedSwipes } from '@/hooks/useClaimedSwipes';
import { useOverview, type Series } from '@/hooks/queries/candles';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { formatDateRange } from '@/lib/format';
import { adjustable } from './chart/adjustable';
import { BROWSER_STYLES } from './chart/browser';
import { endingAt, lengthOf, sideBeyondView, within, xToPosition } from './chart/geometry';
import { leapTo, viewOf, type Chart } from './chart/useChart';
import { useRestingWindow } from './chart/useRestingWindow';
import { historyMarks } from './historyMarks';

type Points = OverviewResponse['points'];

const LINE_HEIGHT = 32;
const NARROWEST_MARKER = 8;
const KEY_STOPS = 50;

function centreWindowOn(chart: Chart, position: number): void {
  'worklet';
  const length = lengthOf(chart.framed.get());
  leapTo(chart, endingAt(position + length / 2 - 1, length, chart.count));
}

function stepThroughHistory(chart: Chart, steps: number): void {
  'worklet';
  const { start, end } = chart.framed.get();
  centreWindowOn(chart, (start + end + 1) / 2 + steps * Math.ceil(chart.count / KEY_STOPS));
}

/** Always on a log scale, or all but the last years of a long history would lie flat. */
const Outline = memo(function Outline({ points, width }: { points: Points; width: number }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const closes = points.map(({ c }) => c);
  const scale = fitPrices(Math.min(...closes), Math.max(...closes), SPACE.xs, LINE_HEIGHT - SPACE.hair, true);
  const xOf = (index: number): number => (index / points[points.length - 1].index) * width;
  const line = `M${points.map(({ index, c }) => `${xOf(index).toFixed(1)} ${priceToY(scale, c).toFixed(1)}`).join('L')}`;
  const room = 5 * TYPE.caption.fontSize;
  return (
    <View aria-hidden style={styles.outline}>
      <Svg width={width} height={LINE_HEIGHT}>
        <Path d={`${line}V${LINE_HEIGHT}H0z`} fill={palette.softInk} fillOpacity={0.15} />
        <Path d={line} fill="none" stroke={palette.softInk} strokeLinejoin="round" />
      </Svg>
      {historyMarks(points, room / width).map(({ index, label }) => (
        <Label
          key={index}
          variant="caption"
          tone="softInk"
          maxFontSizeMultiplier={1}
          style={[styles.mark, { width: room, left: xOf(index) - room / 2 }]}
        >
          {label}
        </Label>
      ))}
    </View>
  );
});

interface HistoryStripProps {
  chart: Chart;
  series: Series;
}

/** The whole history. A tap or a drag takes the window there. */
export const HistoryStrip = memo(function HistoryStrip({ chart, series }: HistoryStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeframe } = series;
  const points = useOverview(series).data?.points;
  const [width, setWidth] = useState(0);
  const { framed, right, pitch, width: plotWidth, count } = chart;
  const window = useRestingWindow(chart);
  const surface = useRef<View>(null);
  useClaimedSwipes(surface);
  const markerWidth = Math.max(NARROWEST_MARKER, ((window?.length ?? 0) / count) * width);
  const place = useAnimatedStyle(() => {
    const { start, end } = framed.get();
    const middle = ((start + end + 1) / 2 / count) * width;
    return { transform: [{ translateX: within(middle - markerWidth / 2, 0, width - markerWidth) }] };
  });
  // Where a pan has taken the view, once that is away from the window.
  const viewPlace = useAnimatedStyle(() => {
    const view = viewOf({ right, pitch, width: plotWidth });
    const middle = (xToPosition(view, view.width / 2) / count) * width;
    return {
      opacity: sideBeyondView(view, framed.get()) ? 1 : 0,
      transform: [{ translateX: Math.round(middle) }],
    };
  });
  const scrub = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('history-scrub')
        .minDistance(0)
        .onBegin(({ x }) => {
          chart.held.set(true);
          centreWindowOn(chart, (x / width) * chart.count);
        })
        .onUpdate(({ x }) => centreWindowOn(chart, (x / width) * chart.count))
        .onFinalize(() => chart.held.set(false)),
    [chart, width],
  );
  const text = window ? formatDateRange(window.startT, window.endT, timeframe) : t('common.loading');
  return (
    <GestureDetector gesture={scrub}>
      <View
        {...adjustable(t('frame.history'), { now: window?.end ?? 0, max: count - 1, text }, (steps) =>
          scheduleOnUI(stepThroughHistory, chart, steps),
        )}
        ref={surface}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        style={styles.strip}
      >
        {points && width > 0 && <Outline points={points} width={width} />}
        <Animated.View style={[styles.view, viewPlace]} />
        <Animated.View style={[styles.marker, { width: markerWidth }, place]} />
      </View>
    </GestureDetector>
  );
});

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    strip: {
      height: Math.max(SIZE.touch, LINE_HEIGHT + TYPE.caption.lineHeight + SPACE.xs),
      flex: 1,
      ...BROWSER_STYLES.handle,
    },
    outline: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    mark: { position: 'absolute', top: LINE_HEIGHT + SPACE.hair, textAlign: 'center' },
    view: {
      position: 'absolute',
      width: SPACE.hair,
      height: LINE_HEIGHT,
      backgroundColor: palette.ink,
      ...BROWSER_STYLES.moving,
    },
    marker: {
      height: LINE_HEIGHT,
      borderRadius: RADIUS.small / 2,
      borderWidth: 2,
      borderColor: palette.accent,
      backgroundColor: palette.accentWash,
      ...BROWSER_STYLES.moving,
    },
  }),
);
