import { candlesNeeded, type Horizon, type PatternWindow } from '@echoes/core';
import { memo, useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/tokens';
import { retryCandles, type Series } from '@/hooks/queries/candles';
import { useFindEchoes } from '@/hooks/queries/liveEchoes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSettled } from '@/hooks/useSettled';
import { useMirror } from './chart/live/useMirror';
import type { Chart } from './chart/useChart';
import { useRestingWindow } from './chart/useRestingWindow';
import { LiveEcho } from './LiveEcho';
import type { Placement } from './params';

/** Long enough that a run of key presses or taps makes one search. */
const REST_MS = 200;

export interface SearchDockProps {
  chart: Chart;
  series: Series;
  horizon: Horizon;
  candlesError: Error | null;
  onPlace: (placement: Placement) => void;
}

/** Find echoes, under the best echo so far or the reason that there can be none. */
export const SearchDock = memo(function SearchDock({
  chart,
  series,
  horizon,
  candlesError,
  onPlace,
}: SearchDockProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useIsOnline();
  const window = useRestingWindow(chart);
  const { held } = chart;
  const moving = useMirror(() => {
    'worklet';
    return held.get();
  });
  const { symbolId, timeframe, count } = series;
  const newestT = series.candles[series.candles.length - 1].t;
  const search = useMemo<PatternWindow | null>(
    () =>
      window && {
        symbolId,
        timeframe,
        startT: window.startT,
        endT: window.endT,
        length: window.length,
        horizon,
      },
    [symbolId, timeframe, window, horizon],
  );
  const still = moving ? null : search;
  const rested = useSettled(still, REST_MS) === still ? still : null;

  const remember = (placed: PatternWindow): void =>
    onPlace({ endT: placed.endT === newestT ? undefined : placed.endT, length: placed.length });
  useEffect(() => {
    if (rested) remember(rested);
  });

  const { find, slow, error } = useFindEchoes(still);
  const findEchoes = (): void => {
    if (!still) return;
    remember(still);
    find(() => navigation.isFocused() && navigation.navigate('Matches', still));
  };

  const needed = candlesNeeded(window?.length ?? 0, horizon);
  const obstacle = !online ? (
    <Notice title={t('common.offline')} hint={t('frame.offlineHint')} />
  ) : candlesError ? (
    <Notice
      title={t('frame.stale')}
      hint={t('frame.staleHint')}
      action={{ label: t('common.retry'), onPress: retryCandles }}
    />
  ) : count < needed ? (
    <Notice
      title={t('failure.not_enough_history.title')}
      hint={t('frame.tooLong', { needed, candles: count })}
    />
  ) : null;
  return (
    <View style={styles.dock}>
      {obstacle ??
        (error ? <FailureNotice error={error} onRetry={findEchoes} /> : <LiveEcho search={rested} />)}
      <MainButton
        label={t('frame.find')}
        disabled={obstacle !== null || search === null}
        busy={slow}
        onPress={findEchoes}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  dock: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
