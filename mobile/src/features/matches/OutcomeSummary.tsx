import { risenCount, type Baseline, type OutcomeStats, type Searched } from '@echoes/core';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { SPACE } from '@/constants/tokens';
import { useTextScale } from '@/hooks/useTextScale';
import { abbreviateVolume, formatDecimal, formatSignedPct, formatYears } from '@/lib/format';
import { Verdict } from './Verdict';

/** "12 of 20 rose" and ", usually 57%": a share of rises never appears without its count and baseline. */
export function riseCountText(t: TFunction, stats: OutcomeStats, { upPct }: Baseline): [string, string] {
  return [
    t('matches.rose', { risen: risenCount(stats), total: stats.count }),
    upPct === null ? '' : t('matches.usually', { baseline: Math.round(upPct) }),
  ];
}

export function RiseCount({ stats, baseline }: { stats: OutcomeStats; baseline: Baseline }): ReactElement {
  const { t } = useTranslation();
  const [rose, usually] = riseCountText(t, stats, baseline);
  return (
    <Label variant="heading">
      {rose}
      <Label tone="mutedText">{usually}</Label>
    </Label>
  );
}

interface OutcomeSummaryProps {
  stats: OutcomeStats;
  baseline: Baseline;
  horizon: number;
  searched: Searched;
  /** A small drawing of the shape that was searched for. */
  picture?: ReactNode;
  /** More lines, under the median. */
  notes?: string[];
  footer?: ReactNode;
}

export function OutcomeSummary({
  stats,
  baseline,
  horizon,
  searched,
  picture,
  notes = [],
  footer,
}: OutcomeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const textScale = useTextScale();
  const median = t('matches.median', {
    count: stats.count,
    move: formatSignedPct(stats.medianMovePct),
    horizon,
  });
  return (
    <Panel>
      <View style={styles.row}>
        {picture}
        <View style={[styles.words, { flexBasis: 140 * textScale }]}>
          <Verdict stats={stats} baseline={baseline} />
        </View>
      </View>
      <View style={styles.notes}>
        {[median, ...notes].map((note) => (
          <Label key={note} variant="caption" tone="mutedText">
            {note}
          </Label>
        ))}
        <SearchedLine searched={searched} />
      </View>
      {footer}
    </Panel>
  );
}

/** "Searched 563 symbols · 4.3M candles · 1962–2024" */
export function SearchedLine({ searched }: { searched: Searched }): ReactElement | null {
  const { t } = useTranslation();
  const { symbols, candles, firstT, lastT } = searched;
  if (firstT === null || lastT === null) return null;
  return (
    <Label variant="caption" tone="mutedText">
      {t('matches.searched', {
        count: symbols,
        candles: candles < 1e6 ? formatDecimal(candles) : abbreviateVolume(candles),
        years: formatYears(firstT, lastT),
      })}
    </Label>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  notes: { gap: SPACE.xs },
});
