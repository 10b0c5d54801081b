import { tickerOf } from '@echoes/core';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ToggleChip } from '@/components/form/ToggleChip';
import { AppIcon } from '@/components/ui/AppIcon';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { toneOfMove } from '@/constants/palette';
import { SPACE } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { themedStyles } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { windowOf, type FramedSubject } from '@/lib/findings';
import {
  formatCandleDate,
  formatDateRange,
  formatMove,
  formatSignedPct,
  formatSimilarity,
  isIntraday,
  onTwoLines,
} from '@/lib/format';
import { frameOf, TickerAndName } from '@/src/features/matches';
import { HEADING_HEIGHT } from './ChartReader';
import { HelpButton } from './HelpButton';
import { realisedOf } from './overlay';
import { OverlayChart, type EchoChartProps } from './OverlayChart';
import { echoEpisode } from './queries';
import { StackedCandles } from './StackedCandles';
import { echoMoveText } from './wording';

const CHARTS = { overlay: OverlayChart, candles: StackedCandles };
type ChartKind = keyof typeof CHARTS;

/** The least width of a card whose heading holds any dates on one line. */
const ONE_LINE_DATES = { days: 270, hours: 350 };

/** The echo in view: its name and similarity, its chart, and what followed. */
export function ChartCard(chart: EchoChartProps): ReactElement {
  const { findings, echoes, index, width } = chart;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const textScale = useTextScale();
  const [kind, setKind] = useState<ChartKind>('overlay');
  const Chart = CHARTS[kind];
  const { subject } = findings;
  const match = echoes[index];
  const window = windowOf(echoEpisode(findings, match));
  const rank = findings.matches.indexOf(match) + 1;
  const dates = formatDateRange(match.startT, match.endT, window.timeframe);
  // Where some dates would wrap all do, so that the chart stands still from page to page.
  const narrow = width / textScale < ONE_LINE_DATES[isIntraday(window.timeframe) ? 'hours' : 'days'];
  const [best, worst] = [match.maxUpPct, match.maxDownPct].map(formatSignedPct);
  return (
    <Panel flush>
      <View style={styles.controls}>
        <ChartSwitch kind={kind} onChange={setKind} />
        <Tappable
          aria-label={t('echo.openChartOf', { ticker: match.ticker })}
          onPress={() => navigation.push('Frame', frameOf(window))}
          style={styles.open}
        >
          <Label variant="caption" strong tone="echoText">
            {t('echo.openChart', { ticker: match.ticker })}
          </Label>
          <AppIcon name="angle-right" tone="echoText" />
        </Tappable>
      </View>
      <View style={[styles.heading, { minHeight: HEADING_HEIGHT * textScale }]}>
        <View style={styles.fill}>
          <Label role="heading" aria-level={2} variant="caption" strong tone="echoText">
            {t('echo.position', { position: index + 1, total: echoes.length })}
          </Label>
          <TickerAndName variant="heading" ticker={match.ticker} name={match.name} />
          <Label variant="caption" tone="mutedText">
            {narrow ? onTwoLines(dates) : dates}
          </Label>
        </View>
        <View accessible testID="similarity" style={styles.score}>
          <Label variant="title" tone="echoText" figures>
            {formatSimilarity(match.similarity)}
          </Label>
          <Label variant="caption" tone="mutedText">
            {t('echo.similar')}
          </Label>
          {rank !== index + 1 && (
            <Label variant="caption" tone="mutedText">
              {t('echo.rank', { rank })}
            </Label>
          )}
        </View>
      </View>
      <Chart {...chart} />
      <View style={styles.outcome}>
        <Label tone="echoText">{echoMoveText(subject, match)}</Label>
        <Label variant="caption" tone="mutedText">
          {t('echo.extremes', { horizon: window.horizon, best, worst })}
        </Label>
      </View>
      {subject.kind === 'window' && <RealisedLine subject={subject} />}
    </Panel>
  );
}

interface ChartSwitchProps {
  kind: ChartKind;
  onChange: (kind: ChartKind) => void;
}

const ChartSwitch = memo(function ChartSwitch({ kind, onChange }: ChartSwitchProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label={t('echo.view.label')} style={[styles.row, styles.spaced]}>
        {(['overlay', 'candles'] as const).map((one) => (
          <ToggleChip
            key={one}
            role="radio"
            label={t(`echo.view.${one}`)}
            on={one === kind}
            onPress={() => onChange(one)}
          />
        ))}
      </View>
      <HelpButton topic="chart" />
    </View>
  );
});

/** What the user's own symbol has done since a past window, or why that has no figure. */
const RealisedLine = memo(function RealisedLine({ subject }: { subject: FramedSubject }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { symbolId, timeframe, horizon } = subject.window;
  const { outcomeBreak } = subject.source;
  const ticker = tickerOf(symbolId);
  const realised = realisedOf(subject);
  if (realised)
    return (
      <View accessible testID="realised" style={[styles.outcome, styles.row, styles.spaced]}>
        <Label tone="ownLine" style={styles.fill}>
          {t(`echo.realised.${realised.whole ? 'whole' : 'partial'}`, {
            ticker,
            horizon,
            passed: realised.moves.length - 1,
          })}
        </Label>
        <Label variant="heading" figures tone={toneOfMove(realised.movePct)}>
          {formatMove(realised.movePct)}
        </Label>
      </View>
    );
  return (
    outcomeBreak && (
      <View style={styles.outcome}>
        <Label tone="ownLine">{t('echo.realised.none', { ticker })}</Label>
        <Label variant="caption" tone="mutedText">
          {t(`echo.break.${outcomeBreak.kind}`, { date: formatCandleDate(outcomeBreak.t, timeframe) })}
        </Label>
      </View>
    )
  );
});

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    spaced: { gap: SPACE.sm },
    fill: { flex: 1 },
    controls: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      paddingHorizontal: SPACE.sm,
      paddingVertical: SPACE.hair,
      borderBottomWidth: 1,
      borderBottomColor: palette.hairline,
    },
    open: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.sm },
    heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
    score: { alignItems: 'flex-end' },
    outcome: {
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderTopWidth: 1,
      borderTopColor: palette.hairline,
    },
  }),
);
