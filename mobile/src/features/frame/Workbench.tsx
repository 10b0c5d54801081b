import type { Horizon } from '@echoes/core';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { emptyColumns, writeCandles } from '@/components/charts/candlePaths';
import { RADIUS, SPACE } from '@/constants/tokens';
import type { Series } from '@/hooks/queries/candles';
import { useIsWide } from '@/hooks/useIsWide';
import { themedStyles } from '@/hooks/usePalette';
import { postponeCacheWrite } from '@/services/queryCache';
import { FrameChart } from './chart/FrameChart';
import { endingAt } from './chart/geometry';
import { useChart } from './chart/useChart';
import { HistoryStrip } from './HistoryStrip';
import type { Placement } from './params';
import { SearchDock, type SearchDockProps } from './SearchDock';
import { useLoadedCandles } from './useLoadedCandles';
import { WindowControls } from './WindowControls';

const SIDE_WIDTH = 340;

/** Pages arrive mid-pan, so they are loaded down here, where their arrival renders next to nothing. */
function Supplied({ candlesError, ...dock }: SearchDockProps): ReactElement {
  const error = useLoadedCandles(dock.series, dock.chart);
  return <SearchDock {...dock} candlesError={candlesError ?? error} />;
}

export interface WorkbenchProps {
  series: Series;
  /** Why `series` could not be refreshed, if it could not. */
  seriesError: Error | null;
  /** The window to open with. */
  end: number;
  length: number;
  horizon: Horizon;
  log: boolean;
  onPlace: (placement: Placement) => void;
  onHorizon: (horizon: Horizon) => void;
}

/** The chart and all that works on it. No gesture renders it. */
export const Workbench = memo(function Workbench(props: WorkbenchProps): ReactElement {
  const { series, seriesError, end, length, horizon, log, onPlace, onHorizon } = props;
  const styles = useStyles();
  const wide = useIsWide();
  const chart = useChart(() => ({
    columns: writeCandles(emptyColumns(series.count), series.candles, series.firstIndex),
    framed: endingAt(end, length, series.count),
  }));
  const { right, pitch, framed, held, crosshair } = chart;
  useAnimatedReaction(
    () => [right.get(), pitch.get(), framed.get(), held.get(), crosshair.get()],
    () => scheduleOnRN(postponeCacheWrite),
  );

  const controls = <WindowControls chart={chart} series={series} horizon={horizon} onHorizon={onHorizon} />;
  return (
    <View style={[styles.fill, wide && styles.wide]}>
      <ScrollView style={styles.fill} contentContainerStyle={styles.column} alwaysBounceVertical={false}>
        <View style={[styles.panel, wide && styles.card]}>
          <FrameChart chart={chart} newest={series.candles} timeframe={series.timeframe} log={log} />
          <HistoryStrip chart={chart} series={series} />
        </View>
        {!wide && controls}
      </ScrollView>
      <View style={wide && styles.side}>
        {wide && controls}
        <Supplied
          chart={chart}
          series={series}
          horizon={horizon}
          candlesError={seriesError}
          onPlace={onPlace}
        />
      </View>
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
    side: { width: SIDE_WIDTH, gap: SPACE.md },
  }),
);
