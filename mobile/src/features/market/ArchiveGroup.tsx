import { symbolKindSchema, type ArchiveState } from '@echoes/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Panel } from '@/components/ui/Panel';
import { useArchiveState } from '@/hooks/queries/symbols';
import { formatCandleDate, formatDecimal, formatLocalDay } from '@/lib/format';
import { priceAge } from '@/lib/priceAge';

/** "Stock prices through 6 Dec 2024 · 2 years old", for each kind that the archive holds. */
function newestDates({ newestT }: ArchiveState, onlyOld = false): string {
  const lines = symbolKindSchema.options.flatMap((kind) => {
    const time = newestT[kind];
    if (time === null) return [];
    const line = t(`market.archive.through.${kind}`, { day: formatCandleDate(time, '1d') });
    const age = priceAge(time);
    if (age) return `${line} · ${age}`;
    return onlyOld ? [] : line;
  });
  return lines.join('\n');
}

/** Says nothing while prices are recent. */
export function ArchiveAge({ archive }: { archive: ArchiveState }): ReactElement | null {
  const dates = newestDates(archive, true);
  return dates === '' ? null : (
    <Label variant="caption" tone="cautionText">
      {dates}
    </Label>
  );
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
            {newestDates(archive)}
            {archive.updatedAt !== null &&
              `\n${t('market.archive.updated', { day: formatLocalDay(archive.updatedAt) })}`}
            {archive.starter && `\n${t('market.starter')}`}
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
