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
import { t } from 'i18next';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Page } from '@/components/screens/Page';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { EmptyView } from '@/components/ui/EmptyView';
import { Label } from '@/components/ui/Label';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { SIZE, SPACE } from '@/constants/tokens';
import { useCandleIndex } from '@/hooks/queries/candles';
import { useKnownSymbol, useSeries, versionOf, type Series } from '@/hooks/queries/series';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTextScale } from '@/hooks/useTextScale';
import { formatCandleDate, formatPrice } from '@/lib/format';
import { priceAge } from '@/lib/priceAge';
import { failureCode, isTransient } from '@/services/api/failure';
import { StarButton } from '@/src/features/market';
import { TimeframeSwitch } from '@/src/features/premium';
import type { WindowAddress } from './address';
import { moveText } from './chart/priceMove';
import { periodEnd } from './periods';
import { WindowEditor } from './WindowEditor';

const FEWEST_CANDLES = candlesNeeded(WINDOW_LENGTH.min, HORIZONS[0]);
const ROOM_FOR_PRICE = 350;

interface FrameViewProps extends SeriesQuery {
  horizon: Horizon;
  address: WindowAddress;
}

export const FrameView = memo(function FrameView(props: FrameViewProps): ReactElement {
  const { symbolId, timeframe, horizon, address } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [log, setLog] = useState(false);
  const { data, error, isFetching, refetch } = useSeries({ symbolId, timeframe });
  // Saved candles stand in for a server that is failing, but not for one that has disowned them.
  const series = error && !isTransient(error) ? undefined : data;
  const noPrices = failureCode(error) === 'no_prices';
  const known = useKnownSymbol(symbolId, noPrices);
  const symbol = series?.symbol ?? known;
  const version = series && versionOf(series);
  // Each version of the series opens on the dates that the address holds by then.
  const { endT, length } = useMemo(() => ({ version, ...address.read() }), [version, address]);
  const end = useCandleIndex(series, endT ?? Number.MAX_SAFE_INTEGER);
  // The newest candles are saved, so they stand in while those of the address cannot be had.
  const endIndex = series && (end.data ?? (end.errorUpdateCount > 0 ? series.count - 1 : undefined));
  const chooseTimeframe = (chosen: Timeframe): void => {
    const placed = address.read();
    if (placed.endT !== undefined) address.write({ ...placed, endT: periodEnd(placed.endT, props) });
    navigation.setParams({ timeframe: chosen });
  };

  // The date that prices run through matters more, and the chart has the last price too.
  const showsPrice = useWindowDimensions().width / useTextScale() >= ROOM_FOR_PRICE;
  const ticker = tickerOf(symbolId);
  return (
    <Page
      fixed
      broad
      title={symbol && symbol.name !== ticker ? `${ticker} · ${symbol.name}` : ticker || t('frame.title')}
      subtitle={series && pricesThrough(series)}
      aside={
        <>
          {series && showsPrice && <LastPrice series={series} />}
          {symbol && <StarButton symbol={symbol} />}
        </>
      }
    >
      <View style={styles.switches}>
        <TimeframeSwitch
          value={timeframe}
          onChange={chooseTimeframe}
          symbol={symbol}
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
        <QueryBoundary
          query={{ data: endIndex, error: series ? null : error, isFetching, refetch }}
          skeleton={<ChartPlaceholder />}
        >
          {(index) =>
            series && (
              <WindowEditor
                key={`${version} ${address.revision}`}
                series={series}
                end={index}
                length={length}
                horizon={horizon}
                address={address}
                log={log}
                onLog={setLog}
              />
            )
          }
        </QueryBoundary>
      )}
    </Page>
  );
});

function pricesThrough({ candles, timeframe, symbol }: Series): string {
  const lastT = candles[candles.length - 1].t;
  const day = formatCandleDate(lastT, timeframe);
  const date = timeframe === '1w' ? t('frame.weekOf', { date: day }) : day;
  // A week's candle is dated by its Monday, so the days that make it tell its age.
  const age = priceAge((timeframe === '1w' && symbol.coverage['1d']?.lastT) || lastT);
  return age
    ? t('frame.throughAged', { date, age: age.replaceAll(' ', '\u00a0') })
    : t('frame.through', { date });
}

function LastPrice({ series }: { series: Series }): ReactElement {
  const { candles } = series;
  const last = candles.length - 1;
  const closes = { t: candles.map(({ t }) => t), c: candles.map(({ c }) => c), first: last - 1, last };
  const move = moveText(closes, series, () => '');
  return (
    <View style={styles.price}>
      <Label variant="heading" figures>
        {formatPrice(candles[last].c)}
      </Label>
      <Label variant="caption" tone={move.tone} figures>
        {move.text}
      </Label>
    </View>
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

function ChartPlaceholder(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <LoadingPlaceholder heights={[320, SIZE.touch, SIZE.touch, SIZE.touch]} />
    </View>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end', paddingHorizontal: SPACE.sm },
  switches: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  timeframes: { maxWidth: SIZE.sheet },
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACE.md },
});
