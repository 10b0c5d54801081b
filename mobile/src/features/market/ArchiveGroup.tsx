import { symbolKindSchema, type ArchiveState } from '@echoes/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Panel } from '@/components/ui/Panel';
import { useArchiveState } from '@/hooks/queries/symbols';
import { formatDecimal, formatLocalDay } from '@/lib/format';
import { dateWithAge } from '@/lib/priceAge';

function detailsOf({ newestT, updatedAt, starter }: ArchiveState): string {
  const dates = symbolKindSchema.options.map((kind) => {
    const time = newestT[kind];
    return time !== null && t(`market.archive.newest.${kind}`, { day: dateWithAge(time) });
  });
  const updated = updatedAt && t('market.archive.updated', { day: formatLocalDay(updatedAt) });
  return [...dates, updated, starter && t('market.starter')].filter(Boolean).join('\n');
}

/** What the server's archive holds, for Settings. */
export function ArchiveGroup(): ReactElement {
  const { data: archive, error, refetch } = useArchiveState();
  return (
    <Group title={t('market.archive.title')}>
      {archive ? (
        <Panel>
          <Label strong>
            {t('market.archive.size', { count: archive.symbols, candles: formatDecimal(archive.candles) })}
          </Label>
          <Label variant="caption" tone="mutedText">
            {detailsOf(archive)}
          </Label>
        </Panel>
      ) : error ? (
        <FailureNotice error={error} onRetry={() => void refetch()} />
      ) : (
        <LoadingPlaceholder heights={[110]} />
      )}
    </Group>
  );
}
