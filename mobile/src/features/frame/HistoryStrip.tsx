import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { adjustable } from '@/components/charts/adjustable';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/tokens';
import { useOverview } from '@/hooks/queries/candles';
import type { Series } from '@/hooks/queries/series';
import { themedStyles } from '@/hooks/usePalette';
import { formatDateRange } from '@/lib/format';
import { centreWindowOn, releaseWindow, THROTTLE_MS } from './chart/actions';
import { BROWSER_STYLES } from './chart/browser';
import { middleOf, middleOfView, sideBeyondView } from './chart/geometry';
import { useRestingWindow, type Chart } from './chart/useChart';
import { useSidewaysPan } from './chart/useSidewaysPan';
import { HistoryOutline, OUTLINE_HEIGHT } from './HistoryOutline';

const NARROWEST_MARKER = 8;
const KEY_STOPS = 50;

function stepThroughHistory(chart: Chart, steps: number): void {
  'worklet';
  centreWindowOn(chart, middleOf(chart.framed.get()) + steps * Math.ceil(chart.count / KEY_STOPS));
}

/** Takes the window to the position that a drag has asked for, if one is waiting. */
function catchUp(chart: Chart, target: SharedValue<number | null>): void {
  'worklet';
  const position = target.get();
  if (position !== null) centreWindowOn(chart, position);
  target.set(null);
}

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
  const { framed, view, count } = chart;
  const window = useRestingWindow(chart);
  const surface = useRef<View>(null);
  const sidewaysPan = useSidewaysPan(surface, chart);
  const target = useSharedValue<number | null>(null);
  const markerWidth = Math.max(NARROWEST_MARKER, ((window?.length ?? 0) / count) * width);
  const place = useAnimatedStyle(() => {
    const left = ((target.get() ?? middleOf(framed.get())) / count) * width - markerWidth / 2;
    return { transform: [{ translateX: Math.round(clamp(left, 0, width - markerWidth)) }] };
  });
  // Where a pan has taken the view, once that is away from the window.
  const viewPlace = useAnimatedStyle(() => {
    if (!sideBeyondView(view.get(), framed.get())) return { opacity: 0 };
    const translateX = Math.round((middleOfView(view.get()) / count) * width);
    return { opacity: 1, transform: [{ translateX }] };
  });
  const gestures = useMemo(() => {
    const tap = Gesture.Tap()
      .withTestId('history-tap')
      .maxDistance(SPACE.sm)
      .onStart(({ x }) => centreWindowOn(chart, (x / width) * chart.count));
    const scrub = sidewaysPan()
      .withTestId('history-scrub')
      .onStart(() => {
        'worklet';
        chart.held.set(true);
      })
      .onUpdate(({ x }) => {
        'worklet';
        // Each step is a new picture, so only the marker follows every frame.
        if (target.get() === null) setTimeout(() => catchUp(chart, target), THROTTLE_MS);
        target.set((x / width) * chart.count);
      })
      .onEnd(({ x }) => {
        'worklet';
        target.set((x / width) * chart.count);
        catchUp(chart, target);
        releaseWindow(chart);
      });
    return Gesture.Race(scrub, tap);
  }, [sidewaysPan, chart, target, width]);
  const text = window ? formatDateRange(window.startT, window.endT, timeframe) : t('common.loading');
  return (
    <GestureDetector gesture={gestures} touchAction="pan-y">
      <View
        {...adjustable(t('frame.history'), { now: window?.end ?? 0, max: count - 1, text }, (steps) =>
          scheduleOnUI(stepThroughHistory, chart, steps),
        )}
        ref={surface}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        style={styles.strip}
      >
        {points && width > 0 && <HistoryOutline points={points} width={width} />}
        <Animated.View style={[styles.view, viewPlace]} />
        <Animated.View style={[styles.marker, { width: markerWidth }, place]} />
      </View>
    </GestureDetector>
  );
});

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    strip: {
      height: Math.max(SIZE.touch, OUTLINE_HEIGHT + TYPE.caption.lineHeight + SPACE.xs),
      flex: 1,
      ...BROWSER_STYLES.handle,
    },
    view: {
      position: 'absolute',
      width: SPACE.hair,
      height: OUTLINE_HEIGHT,
      backgroundColor: palette.mainText,
      ...BROWSER_STYLES.moving,
    },
    marker: {
      height: OUTLINE_HEIGHT,
      borderRadius: RADIUS.small / 2,
      borderWidth: 2,
      borderColor: palette.accent,
      backgroundColor: palette.accentTint,
      ...BROWSER_STYLES.moving,
    },
  }),
);
