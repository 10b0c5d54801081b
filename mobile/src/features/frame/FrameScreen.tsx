import {
  candlesNeeded,
  HORIZONS,
  tickerOf,
  TIMEFRAMES,
  WINDOW_LENGTH,
  type Horizon,
  type MarketSymbol,
  type SeriesQuery,
  type Timeframe,
} from '@echoes/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TimeframeSwitch, useAccess } from '@/src/features/premium';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { Page } from '@/components/screens/Page';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { EmptyView } from '@/components/ui/EmptyView';
import type { StackRoutes } from '@/constants/routes';
import { SIZE, SPACE } from '@/constants/tokens';
import { useCandleIndex } from '@/hooks/queries/candles';
import { useKnownSymbol, useSeries } from '@/hooks/queries/series';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTextScale } from '@/hooks/useTextScale';
import { formatCandleDate } from '@/lib/format';
import { failureCode, isTransient } from '@/services/api/failure';
import { frameParamsSchema, useBookmark, type Bookmark } from './address';
import { LastPrice } from './LastPrice';
import { Workbench, type WorkbenchProps } from './Workbench';

const FEWEST_CANDLES = candlesNeeded(WINDOW_LENGTH.min, HORIZONS[0]);
const ROOM_FOR_PRICE = 350;

export function FrameScreen({ route }: NativeStackScreenProps<StackRoutes, 'Frame'>): ReactElement {
  const { timeframes } = useAccess();
  const { symbolId, timeframe, horizon, ...placement } = frameParamsSchema.parse(route.params ?? {});
  return (
    <FramePage
      symbolId={symbolId}
      timeframe={timeframes.includes(timeframe) ? timeframe : '1d'}
      horizon={horizon}
      bookmark={useBookmark(placement)}
    />
  );
}

interface FramePageProps extends SeriesQuery {
  horizon: Horizon;
  bookmark: Bookmark;
}

const FramePage = memo(function FramePage(props: FramePageProps): ReactElement {
  const { symbolId, timeframe, horizon, bookmark } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [log, setLog] = useState(false);
  const { data, error, isFetching, refetch } = useSeries({ symbolId, timeframe });
  // Saved candles stand in for a server that is failing, but not for one that has disowned them.
  const series = error && !isTransient(error) ? undefined : data;
  const noPrices = failureCode(error) === 'no_prices';
  const known = useKnownSymbol(symbolId, noPrices);
  const symbol = series?.symbol ?? known;

  // The date that prices run through matters more, and the chart has the last price too.
  const roomy = useWindowDimensions().width / useTextScale() >= ROOM_FOR_PRICE;
  const ticker = tickerOf(symbolId);
  const newest = series?.candles.at(-1);
  return (
    <Page
      fixed
      broad
      title={symbol && symbol.name !== ticker ? `${ticker} · ${symbol.name}` : ticker || t('frame.title')}
      subtitle={
        newest &&
        t(timeframe === '1w' ? 'frame.throughWeek' : 'frame.through', {
          date: formatCandleDate(newest.t, timeframe),
        })
      }
      aside={series && roomy && <LastPrice candles={series.candles} />}
    >
      <View style={styles.switches}>
        <TimeframeSwitch
          value={timeframe}
          onChange={(value) => navigation.setParams({ timeframe: value })}
          style={styles.timeframes}
        />
      </View>
      {noPrices ? (
        <NoPrices timeframe={timeframe} symbol={symbol} />
      ) : series && series.count < FEWEST_CANDLES ? (
        <EmptyView
          icon="hourglass-start"
          title={t('failure.not_enough_history.title')}
          hint={t('frame.tooShort', { needed: FEWEST_CANDLES, candles: series.count })}
        />
      ) : (
        <QueryBoundary query={{ data: series, error, isFetching, refetch }} skeleton={<ChartBones />}>
          {(loaded) => (
            <Opening
              key={`${loaded.edition} ${bookmark.visit}`}
              series={loaded}
              seriesError={error}
              horizon={horizon}
              bookmark={bookmark}
              log={log}
              onLog={setLog}
            />
          )}
        </QueryBoundary>
      )}
    </Page>
  );
});

/** Finds the candle that the window ends on, then opens the chart there. */
function Opening(bench: Omit<WorkbenchProps, 'end' | 'length'>): ReactElement {
  const [{ endT, length }] = useState(bench.bookmark.read);
  const end = useCandleIndex(bench.series, endT ?? Number.MAX_SAFE_INTEGER);
  return (
    <QueryBoundary query={end} skeleton={<ChartBones />}>
      {(index) => <Workbench {...bench} end={index} length={length} />}
    </QueryBoundary>
  );
}

function NoPrices({ timeframe, symbol }: { timeframe: Timeframe; symbol?: MarketSymbol }): ReactElement {
  const { t } = useTranslation();
  const others = TIMEFRAMES.filter((other) => other !== timeframe && symbol?.coverage[other]).join(', ');
  return (
    <EmptyView
      icon="clock-o"
      title={t('frame.noPrices', { timeframe })}
      hint={others ? t('frame.otherTimeframes', { others }) : t('failure.no_prices.hint')}
    />
  );
}

function ChartBones(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <LoadingPlaceholder heights={[320, SIZE.touch, SIZE.touch, SIZE.touch]} />
    </View>
  );
}

const styles = StyleSheet.create({
  switches: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  timeframes: { maxWidth: SIZE.sheet },
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACE.md },
});
