import { risenCount, type Baseline, type OutcomeStats } from '@echoes/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Label } from '@/components/ui/Label';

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
