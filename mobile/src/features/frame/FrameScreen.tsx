import { candlesNeeded, HORIZONS, tickerOf, WINDOW_LENGTH, type Horizon } from '@echoes/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TimeframeSwitch } from '@/components/form/TimeframeSwitch';
import { Awaited } from '@/components/screens/Awaited';
import { Page } from '@/components/screens/Page';
import { Bones } from '@/components/ui/Bones';
import { Vacancy } from '@/components/ui/Vacancy';
import type { StackRoutes } from '@/constants/routes';
import { SIZE, SPACE } from '@/constants/tokens';
import { useCandleIndex, useSeries } from '@/hooks/queries/candles';
import { useTextScale } from '@/hooks/useTextScale';
import { formatCandleDate } from '@/lib/format';
import { failureCode, isTransient } from '@/services/api/failure';
import { useAccess } from '@/services/billing/subscription';
import { usePreferences } from '@/services/preferences';
import { LastPrice } from './LastPrice';
import { frameParamsSchema, type Placement } from './params';
import { Workbench, type WorkbenchProps } from './Workbench';

const FEWEST_CANDLES = candlesNeeded(WINDOW_LENGTH.min, HORIZONS[0]);
const ROOM_FOR_PRICE = 350;

function ChartBones(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Bones heights={[320, SIZE.touch, SIZE.touch, SIZE.touch]} />
    </View>
  );
}

/** Finds the candle that the window ends on, then opens the chart there. Later placements are its own. */
function Opening({
  placement,
  ...bench
}: Omit<WorkbenchProps, 'end' | 'length'> & { placement: Placement }): ReactElement {
  const [{ endT, length }] = useState(placement);
  const end = useCandleIndex(bench.series, endT ?? Number.MAX_SAFE_INTEGER);
  return (
    <Awaited query={end} skeleton={<ChartBones />}>
      {(index) => <Workbench {...bench} end={index} length={length} />}
    </Awaited>
  );
}

export function FrameScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'Frame'>): ReactElement {
  const { t } = useTranslation();
  const { timeframes } = useAccess();
  const { symbolId, endT, length, horizon, ...asked } = frameParamsSchema.parse(route.params ?? {});
  const timeframe = timeframes.includes(asked.timeframe) ? asked.timeframe : '1d';
  const [log, setLog] = useState(false);
  const query = useSeries({ symbolId, timeframe });
  // Saved candles stand in for a server that is failing, but not for one that has disowned them.
  const series = query.error && !isTransient(query.error) ? undefined : query.data;
  const recent = usePreferences(({ recents }) => recents.find(({ id }) => id === symbolId));
  const symbol = series?.symbol ?? recent;

  // The chart writes its placement to the address. One that came from elsewhere opens the chart anew.
  const written = useRef<Placement>({ endT, length });
  const [visit, setVisit] = useState(0);
  useEffect(() => {
    if (written.current.endT === endT && written.current.length === length) return;
    written.current = { endT, length };
    setVisit((count) => count + 1);
  }, [endT, length]);
  const onPlace = useCallback(
    (placement: Placement) => {
      if (written.current.endT === placement.endT && written.current.length === placement.length) return;
      written.current = placement;
      navigation.setParams(placement);
    },
    [navigation],
  );
  const onHorizon = useCallback((value: Horizon) => navigation.setParams({ horizon: value }), [navigation]);

  // The date that prices run through matters more, and the chart has the last price too.
  const roomy = useWindowDimensions().width / useTextScale() >= ROOM_FOR_PRICE;
  const ticker = symbol?.ticker ?? tickerOf(symbolId);
  const newest = series?.candles[series.candles.length - 1];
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
      {failureCode(query.error) === 'no_prices' ? (
        <Vacancy
          glyph="clock-o"
          title={t('frame.noPrices', { timeframe })}
          hint={t('failure.no_prices.hint')}
        />
      ) : series && series.count < FEWEST_CANDLES ? (
        <Vacancy
          glyph="hourglass-start"
          title={t('failure.not_enough_history.title')}
          hint={t('frame.tooShort', { needed: FEWEST_CANDLES, candles: series.count })}
        />
      ) : (
        <Awaited
          query={{ data: series, error: query.error, isFetching: query.isFetching, refetch: query.refetch }}
          skeleton={<ChartBones />}
        >
          {(loaded) => (
            <Opening
              key={`${loaded.edition} ${visit}`}
              series={loaded}
              seriesError={query.error}
              placement={{ endT, length }}
              horizon={horizon}
              log={log}
              onLog={setLog}
              onPlace={onPlace}
              onHorizon={onHorizon}
            />
          )}
        </Awaited>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  switches: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  timeframes: { maxWidth: SIZE.sheet },
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACE.md },
});
