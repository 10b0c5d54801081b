import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { emptyColumns, writeCandles } from '@/components/charts/candlePaths';
import { ToggleChip } from '@/components/form/ToggleChip';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useIsWide } from '@/hooks/useIsWide';
import { themedStyles } from '@/hooks/usePalette';
import { postponeCacheWrite } from '@/services/cachePersistence';
import { CandleLoader } from './CandleLoader';
import { endWindowOn } from './chart/actions';
import { FrameChart } from './chart/FrameChart';
import { endingAt } from './chart/geometry';
import { useChart, type Chart } from './chart/useChart';
import { DateJumpButton } from './DateJumpButton';
import { HistoryStrip } from './HistoryStrip';
import { SearchFooter } from './SearchFooter';
import type { FramedSearchInput } from './useFramedSearch';
import { WindowControls } from './WindowControls';

const SIDE_WIDTH = 370;

function moveUnlessMoved(chart: Chart, from: number, to: number): void {
  'worklet';
  if (chart.framed.get().end === from) endWindowOn(chart, to);
}

interface WindowEditorProps extends Omit<FramedSearchInput, 'chart'> {
  /** The window to open with. If `end` changes, the window follows unless the user has moved it. */
  end: number;
  length: number;
  log: boolean;
  onLog: (log: boolean) => void;
}

/** The chart and all that works on it. No gesture renders it. */
export const WindowEditor = memo(function WindowEditor(props: WindowEditorProps): ReactElement {
  const { series, end, length, horizon, address, log, onLog } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const screen = useWindowDimensions();
  const chart = useChart(() => ({
    columns: writeCandles(emptyColumns(series.count), series.candles, series.firstIndex),
    framed: endingAt(end, length, series.count),
  }));
  const [firstEnd] = useState(end);
  useEffect(() => {
    if (end !== firstEnd) scheduleOnUI(moveUnlessMoved, chart, firstEnd, end);
  }, [chart, firstEnd, end]);
  const { view, framed, held, crosshair } = chart;
  useAnimatedReaction(
    () => [view.get(), framed.get(), held.get(), crosshair.get()],
    () => scheduleOnRN(postponeCacheWrite),
  );

  const controls = (
    <WindowControls {...{ chart, series, horizon }} width={wide ? SIDE_WIDTH : screen.width} />
  );
  const footer = <SearchFooter {...{ chart, series, horizon, address }} />;
  return (
    <View style={[styles.fill, wide && styles.wide]}>
      <CandleLoader chart={chart} series={series} />
      <ScrollView
        style={styles.fill}
        contentContainerStyle={styles.column}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.panel, wide && styles.card]}>
          <FrameChart chart={chart} series={series} log={log} />
          <View style={styles.history}>
            <DateJumpButton chart={chart} series={series} />
            <HistoryStrip chart={chart} series={series} />
            <ToggleChip label={t('frame.log')} on={log} onPress={() => onLog(!log)} />
          </View>
        </View>
        {!wide && controls}
      </ScrollView>
      {wide ? (
        <ScrollView
          style={styles.side}
          contentContainerStyle={styles.sideColumn}
          keyboardShouldPersistTaps="handled"
        >
          {controls}
          {footer}
        </ScrollView>
      ) : (
        <View style={styles.pinned}>{footer}</View>
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    wide: { flexDirection: 'row', paddingLeft: SPACE.md, paddingBottom: SPACE.md },
    column: { flexGrow: 1, gap: SPACE.xs },
    panel: {
      flexGrow: 1,
      gap: SPACE.xs,
      backgroundColor: palette.bar,
      borderColor: palette.hairline,
      borderTopWidth: 1,
      borderBottomWidth: 1,
    },
    card: { borderWidth: 1, borderRadius: RADIUS.card },
    // A button on each side keeps the strip off the edges, where a swipe means Back.
    history: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingLeft: SPACE.sm,
      paddingRight: SPACE.sm,
    },
    pinned: { borderTopWidth: 1, borderColor: palette.hairline },
    side: { flexGrow: 0, width: SIDE_WIDTH },
    sideColumn: { gap: SPACE.md },
  }),
);
