import { candlesNeeded, DEFAULT_HORIZON, tickerOf, WINDOW_LENGTH, type Horizon } from '@echoes/core';
import { memo, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { DURATION_MS, SPACE } from '@/constants/tokens';
import { useCandleStatus } from '@/hooks/queries/candles';
import { useFindEchoes } from '@/hooks/queries/matches';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDebounce } from '@/hooks/useDebounce';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  filterNames,
  FiltersButton,
  rememberSearch,
  resetSearchSettings,
  useHasCustomSettings,
  useSearchSettings,
} from '@/src/features/matches';
import { resizeWindow } from './chart/actions';
import type { Chart } from './chart/useChart';
import { LiveEcho } from './LiveEcho';
import { useFramedSearch, type FramedSearchInput } from './useFramedSearch';

/** Find echoes, under the filters that apply and the best echo so far or the reason that there can be none. */
export const SearchFooter = memo(function SearchFooter(props: FramedSearchInput): ReactElement {
  const { chart, series, horizon } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useIsOnline();
  const { failing, waiting, retry } = useCandleStatus(series);
  const { latest, still, rested, writeAddress } = useFramedSearch(props);

  const { mutate: search, reset: forget, isPending, error } = useFindEchoes();
  useEffect(() => forget, [forget, still]);
  // Most answers are too quick to need a spinner.
  const slow = useDebounce(isPending, DURATION_MS.normal) && isPending;
  const findEchoes = (): void => {
    if (!still) return;
    writeAddress();
    search(still, { onSuccess: () => navigation.isFocused() && navigation.navigate('Matches', still) });
  };

  const needed = candlesNeeded(latest?.length ?? 0, horizon);
  const notice = !online ? (
    <Notice title={t('common.offline')} hint={t('frame.offlineHint')} />
  ) : failing ? (
    <Notice
      title={t('frame.stale')}
      hint={t(waiting ? 'frame.staleWaiting' : 'frame.staleHint')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  ) : series.count < needed ? (
    <Notice
      title={t('failure.not_enough_history.title')}
      hint={t('frame.tooLong', { needed, candles: series.count })}
    />
  ) : null;
  return (
    <View style={styles.footer}>
      <ActiveFilters symbolId={series.symbolId} />
      {notice ??
        (error ? (
          <FailureNotice error={error} onRetry={findEchoes} />
        ) : (
          <LiveEcho search={rested} waiting={waiting} />
        ))}
      <View style={styles.row}>
        <ResetButton chart={chart} length={latest?.length} horizon={horizon} />
        <MainButton
          label={t('frame.find')}
          disabled={notice !== null || latest === null}
          busy={slow}
          onPress={findEchoes}
          style={styles.grown}
        />
      </View>
    </View>
  );
});

/** Remembered filters change what is found, so they are named while there are any. */
const ActiveFilters = memo(function ActiveFilters({ symbolId }: { symbolId: string }): ReactNode {
  const filters = useSearchSettings((settings) => settings.filters);
  const names = filterNames(filters, tickerOf(symbolId));
  if (names.length === 0) return null;
  return (
    <View style={styles.row}>
      <Label variant="caption" tone="accentText" numberOfLines={2} style={styles.grown}>
        {names.join(' · ')}
      </Label>
      <FiltersButton
        search={{ ...filters, symbolId }}
        onChange={(chosen) => rememberSearch({ filters: chosen })}
      />
    </View>
  );
});

interface ResetButtonProps {
  chart: Chart;
  length?: number;
  horizon: Horizon;
}

/** Shown while this window, or what is remembered, differs from a fresh install's. */
const ResetButton = memo(function ResetButton({
  chart,
  length = WINDOW_LENGTH.default,
  horizon,
}: ResetButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reset = (): void => {
    resetSearchSettings();
    navigation.setParams({ horizon: DEFAULT_HORIZON });
    scheduleOnUI(resizeWindow, chart, WINDOW_LENGTH.default);
  };
  const changed = useHasCustomSettings() || length !== WINDOW_LENGTH.default || horizon !== DEFAULT_HORIZON;
  return (
    changed && (
      <MainButton
        look="outlined"
        label={t('frame.reset')}
        aria-label={t('frame.resetLabel')}
        onPress={reset}
      />
    )
  );
});

const styles = StyleSheet.create({
  footer: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.sm },
  grown: { flex: 1 },
});
