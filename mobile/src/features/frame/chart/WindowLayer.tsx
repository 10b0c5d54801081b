import type { Timeframe } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { adjustable } from '@/components/charts/adjustable';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { formatCandleDate } from '@/lib/format';
import { revealWindow, stepWindow } from './actions';
import { BROWSER_STYLES } from './browser';
import { edgesOf, lengthOf } from './geometry';
import { LiveLabel } from './LiveLabel';
import { useRestingWindow, viewOf, type Chart } from './useChart';

const KNOB = { width: 14, height: 40 };

/** The highlight is stretched, not resized, so that moving it lays nothing out. */
export function WindowHighlight({ chart, plotWidth }: { chart: Chart; plotWidth: number }): ReactElement {
  const { view, framed } = chart;
  const place = useAnimatedStyle(() => {
    const edges = edgesOf(view.get(), framed.get());
    const from = clamp(Math.round(edges.left), 0, plotWidth);
    const to = clamp(Math.round(edges.right), 0, plotWidth);
    return {
      opacity: to > from ? 1 : 0,
      transform: [
        { translateX: (from + to - plotWidth) / 2 },
        { scaleX: Math.max(1, to - from) / plotWidth },
      ],
    };
  });
  return <Animated.View style={[useStyles().highlight, place]} />;
}

/** The length, on the window itself. On a small screen the one under the chart may be out of view. */
export function WindowCount({ chart, lineHeight }: { chart: Chart; lineHeight: number }): ReactElement {
  const { view, framed, throttled } = chart;
  const size = 2.2 * lineHeight;
  const place = useAnimatedStyle(() => {
    const edges = edgesOf(view.get(), framed.get());
    const middle = (Math.max(0, edges.left) + Math.min(view.get().width, edges.right)) / 2;
    return { transform: [{ translateX: Math.round(clamp(middle - size / 2, -size, view.get().width)) }] };
  });
  return (
    <Animated.View aria-hidden style={[useStyles().count, { width: size, height: lineHeight }, place]}>
      <LiveLabel
        variant="caption"
        tone="onAccent"
        strong
        figures
        read={() => {
          'worklet';
          return lengthOf(throttled.get());
        }}
        format={(length) => ({ text: `${length}` })}
      />
    </Animated.View>
  );
}

function revealIfHidden(chart: Chart, part: 'start' | 'end'): void {
  'worklet';
  const edges = edgesOf(viewOf(chart), chart.framed.get());
  const x = part === 'start' ? edges.left : edges.right;
  if (x < 0 || x > chart.width.get()) revealWindow(chart);
}

interface HandleProps {
  chart: Chart;
  part: 'start' | 'end';
  timeframe: Timeframe;
}

/** Only drawn and announced here. The plot's one drag gesture decides what a finger has hold of. */
export function WindowHandle({ chart, part, timeframe }: HandleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { view, framed, count } = chart;
  const window = useRestingWindow(chart);
  const place = useAnimatedStyle(() => {
    const edges = edgesOf(view.get(), framed.get());
    const x = clamp(part === 'start' ? edges.left : edges.right, -SIZE.touch, view.get().width + SIZE.touch);
    return { transform: [{ translateX: Math.round(x) - SIZE.touch / 2 }] };
  });
  const text = window
    ? t('frame.handleValue', { date: formatCandleDate(window[`${part}T`], timeframe), length: window.length })
    : t('common.loading');
  return (
    <Animated.View
      {...adjustable(t(`frame.handle.${part}`), { now: window?.[part] ?? 0, max: count - 1, text }, (steps) =>
        scheduleOnUI(stepWindow, chart, part, steps),
      )}
      onFocus={() => scheduleOnUI(revealIfHidden, chart, part)}
      style={[styles.handle, place]}
    >
      <View style={styles.line} />
      <View style={[styles.knob, styles[part]]}>
        <View style={styles.groove} />
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    highlight: {
      ...StyleSheet.absoluteFill,
      backgroundColor: palette.accentTint,
      ...BROWSER_STYLES.window,
      ...BROWSER_STYLES.moving,
    },
    count: {
      position: 'absolute',
      top: 0,
      left: 0,
      alignItems: 'center',
      borderBottomLeftRadius: RADIUS.small,
      borderBottomRightRadius: RADIUS.small,
      backgroundColor: palette.accentFill,
      pointerEvents: 'none',
      ...BROWSER_STYLES.moving,
      ...BROWSER_STYLES.contained,
    },
    handle: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: SIZE.touch,
      alignItems: 'center',
      justifyContent: 'center',
      ...BROWSER_STYLES.handle,
      ...BROWSER_STYLES.moving,
    },
    line: { position: 'absolute', top: 0, bottom: 0, width: SPACE.hair, backgroundColor: palette.accent },
    knob: { ...KNOB, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.accent },
    // The knobs hang outside the window, so that they hide none of its candles.
    start: { marginRight: KNOB.width, borderTopLeftRadius: RADIUS.card, borderBottomLeftRadius: RADIUS.card },
    end: { marginLeft: KNOB.width, borderTopRightRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    groove: {
      width: SPACE.hair,
      height: SPACE.md,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.onAccent,
    },
  }),
);
