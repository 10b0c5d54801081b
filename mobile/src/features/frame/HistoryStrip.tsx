import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { adjustable } from '@/components/charts/adjustable';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/tokens';
import { useOverview } from '@/hooks/queries/candles';
import type { Series } from '@/hooks/queries/series';
import { useClaimedSwipes } from '@/hooks/useClaimedSwipes';
import { themedStyles } from '@/hooks/usePalette';
import { formatDateRange } from '@/lib/format';
import { centreWindowOn, releaseWindow } from './chart/actions';
import { BROWSER_STYLES } from './chart/browser';
import { middleOf, middleOfView, sideBeyondView } from './chart/geometry';
import { useRestingWindow, type Chart } from './chart/useChart';
import { HistoryOutline, OUTLINE_HEIGHT } from './HistoryOutline';

const NARROWEST_MARKER = 8;
const KEY_STOPS = 50;

function stepThroughHistory(chart: Chart, steps: number): void {
  'worklet';
  centreWindowOn(chart, middleOf(chart.framed.get()) + steps * Math.ceil(chart.count / KEY_STOPS));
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
  useClaimedSwipes(surface);
  const markerWidth = Math.max(NARROWEST_MARKER, ((window?.length ?? 0) / count) * width);
  const place = useAnimatedStyle(() => {
    const left = (middleOf(framed.get()) / count) * width - markerWidth / 2;
    return { transform: [{ translateX: Math.round(clamp(left, 0, width - markerWidth)) }] };
  });
  // Where a pan has taken the view, once that is away from the window.
  const viewPlace = useAnimatedStyle(() => {
    if (!sideBeyondView(view.get(), framed.get())) return { opacity: 0 };
    const translateX = Math.round((middleOfView(view.get()) / count) * width);
    return { opacity: 1, transform: [{ translateX }] };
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
        .onFinalize(() => releaseWindow(chart)),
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
