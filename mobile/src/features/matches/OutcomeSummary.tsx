import type { Baseline, OutcomeStats, Searched } from '@echoes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { SPACE } from '@/constants/tokens';
import { abbreviateVolume, formatDecimal, formatSignedPct, formatYears } from '@/lib/format';
import { RiseVerdict } from './RiseVerdict';

interface Figure {
  label: string;
  value: string;
}

interface OutcomeSummaryProps {
  stats: OutcomeStats;
  baseline: Baseline;
  horizon: number;
  searched: Searched;
  /** A small drawing of the shape that was searched for. */
  picture?: ReactNode;
  /** Stands beside the median. */
  figure?: Figure | null;
  note?: string;
  /** A row that can be tapped. */
  footer?: ReactNode;
}

export function OutcomeSummary(props: OutcomeSummaryProps): ReactElement {
  const { stats, baseline, horizon, searched, picture, figure, note, footer } = props;
  const { t } = useTranslation();
  const median = { label: t('matches.median'), value: formatSignedPct(stats.medianMovePct) };
  return (
    <Panel style={footer !== undefined && styles.overFooter}>
      <View style={styles.row}>
        <View style={styles.verdict}>
          <Label variant="caption" tone="mutedText">
            {t('matches.counted', { count: stats.count, horizon })}
          </Label>
          <RiseVerdict stats={stats} baseline={baseline} />
        </View>
        {picture}
      </View>
      <View style={styles.figures}>
        {(figure ? [median, figure] : [median]).map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <Label variant="caption" tone="mutedText">
              {label}
            </Label>
            <Label strong figures>
              {value}
            </Label>
          </View>
        ))}
      </View>
      <View style={styles.notes}>
        {!!note && <Label variant="caption">{note}</Label>}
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
  overFooter: { paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  verdict: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.sm },
  figure: { flexGrow: 1, flexShrink: 1 },
  notes: { gap: SPACE.hair },
});
