import {
  compareWithBaseline,
  DAY_MS,
  percentChange,
  risenCount,
  type MarketSymbol,
  type SymbolSummary,
} from '@echoes/core';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { SymbolName } from '@/components/ui/SymbolName';
import { Tappable } from '@/components/ui/Tappable';
import { toneOfMove } from '@/constants/palette';
import { SPACE } from '@/constants/tokens';
import { useTextScale } from '@/hooks/useTextScale';
import { formatMove, formatPrice, formatSimilarity } from '@/lib/format';
import { dateWithAge, priceAge } from '@/lib/priceAge';
import { RangeSparkline } from '@/src/features/matches';

const NO_MOVE = { p10: 0, p25: 0, median: 0, p75: 0, p90: 0 };

interface SymbolSummaryRowProps {
  symbol: MarketSymbol;
  summary: SymbolSummary | undefined;
  /** The server has not answered, so any figures are the last that it gave. */
  stale: boolean;
  /** The date that Market gives above its rows. */
  newestT: number;
  onOpen: (symbol: MarketSymbol, summary?: SymbolSummary) => void;
}

/** A symbol's newest window, and what followed its echoes. It has its full height before the figures come. */
export const SymbolSummaryRow = memo(function SymbolSummaryRow({
  symbol,
  summary,
  stale,
  newestT,
  onOpen,
}: SymbolSummaryRowProps): ReactElement {
  const textScale = useTextScale();
  const figures = summary && !('error' in summary) ? summary : undefined;
  return (
    <Tappable onPress={() => onOpen(symbol, summary)} style={styles.row}>
      <View style={styles.line}>
        <View style={styles.names}>
          <SymbolName symbol={summary?.symbol ?? symbol} />
        </View>
        {figures && (
          <RangeSparkline
            closes={figures.closes}
            steps={figures.range ? [NO_MOVE, figures.range] : []}
            horizon={figures.window.horizon}
            height={38}
          />
        )}
        {figures && <LastClose closes={figures.closes} minWidth={68 * textScale} />}
      </View>
      <Label variant="caption" tone="mutedText">
        {summary ? summaryText(summary) : t(stale ? 'market.noFigures' : 'market.searching')}
        {figures &&
          (stale || lags(figures.window.endT, newestT)) &&
          `\n${t('market.asOf', { day: dateWithAge(figures.window.endT) })}`}
      </Label>
    </Tappable>
  );
});

function LastClose({ closes, minWidth }: { closes: number[]; minWidth: number }): ReactElement {
  const [before, last] = closes.slice(-2);
  const change = percentChange(before, last);
  return (
    <View style={[styles.price, { minWidth }]}>
      <Label strong figures>
        {formatPrice(last)}
      </Label>
      <Label variant="caption" figures tone={toneOfMove(change)}>
        {formatMove(change)}
      </Label>
    </View>
  );
}

function summaryText(summary: SymbolSummary): string {
  if ('error' in summary) {
    const { code } = summary.error;
    const hasOwnWords =
      code === 'unknown_symbol' || code === 'no_prices' || code === 'flat_window' || code === 'broken_window';
    return t(hasOwnWords ? `market.refused.${code}` : `failure.${code}.title`);
  }
  const { best, stats, baseline } = summary;
  if (!best || !stats) return t('matches.none.shape.title');
  const comparison = compareWithBaseline(stats, baseline);
  return (
    t('market.echoes', {
      similarity: formatSimilarity(best.similarity),
      risen: risenCount(stats),
      total: stats.count,
    }) + (comparison ? t(`market.${comparison}`, { baseline: Math.round(baseline.upPct!) }) : '')
  );
}

/** Whether prices are old in a way that the date above the rows does not tell. */
function lags(endT: number, newestT: number): boolean {
  return priceAge(newestT) === null ? priceAge(endT) !== null : newestT - endT > 7 * DAY_MS;
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  names: { flex: 1 },
  price: { alignItems: 'flex-end' },
});
