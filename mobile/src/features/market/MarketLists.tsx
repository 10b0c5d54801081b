import type { MarketSymbol, SymbolSummary } from '@echoes/core';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/ui/EmptyView';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { RuledPanel } from '@/components/ui/RuledPanel';
import { SymbolRows } from '@/components/ui/SymbolRows';
import { useSummaries } from '@/hooks/queries/summaries';
import { useSymbolSearch } from '@/hooks/queries/symbols';
import { useIsOnline } from '@/hooks/useIsOnline';
import { dateWithAge, priceAge } from '@/lib/priceAge';
import { usePreferences } from '@/services/preferences';
import { SymbolSummaryRow } from './SymbolSummaryRow';
import { StarButton, useStarredSymbols } from './watchlist';

const idsOf = (symbols: MarketSymbol[]): string[] => symbols.map(({ id }) => id);

interface MarketListsProps {
  onOpen: (symbol: MarketSymbol, summary?: SymbolSummary) => void;
}

/** The watchlist, the recents and the popular picks. */
export function MarketLists({ onOpen }: MarketListsProps): ReactElement {
  const { t } = useTranslation();
  const online = useIsOnline();
  const starred = useStarredSymbols(({ symbols }) => symbols);
  const recents = usePreferences((preferences) => preferences.recents).filter(
    ({ id }) => !idsOf(starred).includes(id),
  );
  const picks = useSymbolSearch('');
  const popular = (online && picks.data?.symbols) || [];
  const summaries = useSummaries([starred, recents, popular].map(idsOf), useIsFocused());
  // The watchlist as it was when editing began, so that a star tapped by mistake can be tapped again.
  const [edited, setEdited] = useState<MarketSymbol[] | null>(null);

  const error = picks.error ?? summaries.error;
  const retry = (): void => {
    void picks.refetch();
    summaries.retry();
  };
  const summaryOf = ({ id }: MarketSymbol): SymbolSummary | undefined =>
    summaries.latest.find(({ symbolId }) => symbolId === id);
  const stale = !online || summaries.error !== null;
  // The archive's own newest date may be that of an hourly series, which no row shows.
  const endTimes = [...starred, ...recents, ...popular]
    .map(summaryOf)
    .flatMap((summary) => (summary && 'window' in summary ? summary.window.endT : []));
  const newestT = Math.max(...endTimes);
  const rows = (symbols: MarketSymbol[]): ReactElement => (
    <RuledPanel>
      {symbols.map((symbol) => (
        <SymbolSummaryRow
          key={symbol.id}
          symbol={symbol}
          summary={summaryOf(symbol)}
          stale={stale}
          newestT={newestT}
          onOpen={onOpen}
        />
      ))}
    </RuledPanel>
  );
  const group = (title: string, symbols: MarketSymbol[]): ReactElement | false =>
    symbols.length > 0 && (
      <Group key={title} title={title}>
        {rows(symbols)}
      </Group>
    );

  return (
    <>
      {!online && <Notice title={t('common.offline')} hint={t('market.offlineHint')} />}
      {online && error && <FailureNotice error={error} onRetry={retry} />}
      {online && picks.data?.starter && (
        <Notice calm title={t('market.starter')} hint={t('market.starterHint')} />
      )}
      {!stale && endTimes.length > 0 && (
        <Label variant="caption" tone={priceAge(newestT) ? 'cautionText' : 'mutedText'}>
          {t('market.through', { day: dateWithAge(newestT) })}
        </Label>
      )}
      {edited || starred.length > 0 ? (
        <Group title={t('market.watchlist')}>
          {edited ? <SymbolRows symbols={edited} onPick={onOpen} Accessory={StarButton} /> : rows(starred)}
          <MainButton
            look="plain"
            label={t(edited ? 'market.done' : 'market.edit')}
            onPress={() =>
              setEdited(edited ? null : starred.map((symbol) => summaryOf(symbol)?.symbol ?? symbol))
            }
          />
        </Group>
      ) : (
        online && (
          <Group title={t('market.watchlist')}>
            <Label tone="mutedText">{t('market.watchlistHint')}</Label>
          </Group>
        )
      )}
      {group(t('market.recent'), recents)}
      {!online && starred.length + recents.length === 0 && (
        <EmptyView icon="history" title={t('market.noRecents')} hint={t('market.noRecentsHint')} />
      )}
      {online && picks.isPending && <LoadingPlaceholder />}
      {(['crypto', 'stock'] as const).map((kind) =>
        group(
          t(`market.popular.${kind}`),
          popular.filter((symbol) => symbol.kind === kind),
        ),
      )}
    </>
  );
}
