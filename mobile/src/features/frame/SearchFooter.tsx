import { candlesNeeded } from '@echoes/core';
import { memo, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { DURATION_MS, SPACE } from '@/constants/tokens';
import { retryCandles } from '@/hooks/queries/candles';
import { useFindEchoes } from '@/hooks/queries/matches';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDebounce } from '@/hooks/useDebounce';
import { useIsOnline } from '@/hooks/useIsOnline';
import { LiveEcho } from './LiveEcho';
import { useFramedSearch, type FramedSearchInput } from './useFramedSearch';
import { useLoadedCandles } from './useLoadedCandles';

export interface SearchFooterProps extends FramedSearchInput {
  /** Why `series` could not be refreshed, if it could not. */
  seriesError: Error | null;
}

/** Find echoes, under the best echo so far or the reason that there can be none. */
export const SearchFooter = memo(function SearchFooter(props: SearchFooterProps): ReactElement {
  const { chart, series, horizon, seriesError } = props;
  // Pages arrive mid-pan, so they are loaded here, where their arrival renders little.
  const candlesError = useLoadedCandles(series, chart) ?? seriesError;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useIsOnline();
  const { latest, still, rested, remember } = useFramedSearch(props);

  const { mutate: search, reset: forget, isPending, error } = useFindEchoes();
  useEffect(() => forget, [forget, still]);
  // Most answers are too quick to need a spinner.
  const slow = useDebounce(isPending, DURATION_MS.normal) && isPending;
  const findEchoes = (): void => {
    if (!still) return;
    remember();
    search(still, { onSuccess: () => navigation.isFocused() && navigation.navigate('Matches', still) });
  };

  const needed = candlesNeeded(latest?.length ?? 0, horizon);
  const notice = !online ? (
    <Notice title={t('common.offline')} hint={t('frame.offlineHint')} />
  ) : candlesError ? (
    <Notice
      title={t('frame.stale')}
      hint={t('frame.staleHint')}
      action={{ label: t('common.retry'), onPress: retryCandles }}
    />
  ) : series.count < needed ? (
    <Notice
      title={t('failure.not_enough_history.title')}
      hint={t('frame.tooLong', { needed, candles: series.count })}
    />
  ) : null;
  return (
    <View style={styles.footer}>
      {notice ??
        (error ? <FailureNotice error={error} onRetry={findEchoes} /> : <LiveEcho search={rested} />)}
      <MainButton
        label={t('frame.find')}
        disabled={notice !== null || latest === null}
        busy={slow}
        onPress={findEchoes}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
