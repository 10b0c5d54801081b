import {
  compareWithBaseline,
  oneIn,
  risenCount,
  type Baseline,
  type MatchResponse,
  type OutcomeStats,
} from '@echoes/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Label } from '@/components/ui/Label';
import { formatDecimal } from '@/lib/format';

/** "55% rose (11 of 20)." and "Normal is 57%: no different." A share never appears without its count and baseline. */
export function verdictText(stats: OutcomeStats, baseline: Baseline): [string, string] {
  const comparison = compareWithBaseline(stats, baseline);
  return [
    t('matches.verdict.rose', {
      share: Math.round(stats.upPct),
      risen: risenCount(stats),
      total: stats.count,
    }),
    comparison ? t(`matches.verdict.${comparison}`, { baseline: Math.round(baseline.upPct!) }) : '',
  ];
}

export function RiseVerdict({ stats, baseline }: { stats: OutcomeStats; baseline: Baseline }): ReactElement {
  const [rose, comparison] = verdictText(stats, baseline);
  return (
    <Label>
      <Label variant="heading">{rose}</Label> {comparison}
    </Label>
  );
}

/** "About 1 chart in 340 looks like this" */
export function frequencyText(frequency: MatchResponse['frequency'] | null | undefined): string | null {
  if (!frequency || frequency.sharePct === null) return null;
  const charts = oneIn(frequency);
  return charts === null ? t('matches.unique') : t('matches.frequency', { charts: formatDecimal(charts) });
}
