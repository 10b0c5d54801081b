import { tickerOf, type Match, type Timeframe } from '@echoes/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Label, toneOfMove } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { SPACE } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import type { Findings, FramedSubject } from '@/lib/findings';
import { formatDateRange, formatMove, formatSignedPct, formatSimilarity } from '@/lib/format';
import type { Ranked } from '../matches/order';
import { TickerAndName } from '../matches/TickerAndName';
import { Traces } from '../matches/Traces';
import { Explained, QuestionMark } from './Explained';
import { legendOf, strokesOf, type Mark } from './marks';
import { realisedOf } from './overlay';
import { OverlayDrawing } from './OverlayDrawing';
import { Pager } from './Pager';

const AXIS_FONT_SIZE = 11;
/** Larger axis text would leave a phone's chart no room. Every figure on it is also in the tiles. */
const MAX_AXIS_SCALE = 1.3;

const ONE_LINE_DATES = 270;

interface ChartCardProps {
  findings: Findings;
  entries: Ranked<Match>[];
  index: number;
  width: number;
  height: number;
  onChange: (index: number) => void;
}

export function ChartCard({
  findings,
  entries,
  index,
  width,
  height,
  onChange,
}: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { subject } = findings;
  const { match, rank } = entries[index];
  const timeframe = subject.kind === 'window' ? subject.window.timeframe : '1d';
  const dates = formatDateRange(match.startT, match.endT, timeframe);
  // Where some dates would wrap all do, so that the chart stands still from page to page.
  const narrow = width / useTextScale() < ONE_LINE_DATES;
  const similarity = formatSimilarity(match.similarity);
  const ranking = t('echo.rank', { rank });
  return (
    <Panel flush>
      <View style={styles.heading}>
        <View style={styles.names}>
          <TickerAndName
            role="heading"
            aria-level={2}
            variant="title"
            ticker={match.ticker}
            name={match.name}
          />
          <Label variant="caption" tone="softInk">
            {narrow ? dates.replace('– ', '–\n') : dates}
          </Label>
        </View>
        <Explained figure="similarity" spoken={`${similarity}, ${ranking}`} style={styles.score}>
          <Label variant="title" tone="echoInk" figures>
            {similarity}
          </Label>
          <View style={styles.inline}>
            <Label variant="caption" tone="softInk">
              {ranking}
            </Label>
            <QuestionMark />
          </View>
        </Explained>
      </View>
      <Pager
        label={t('echo.pager')}
        count={entries.length}
        {...{ index, width, height, onChange }}
        renderPage={(page) => (
          <Chart match={entries[page].match} {...{ findings, timeframe, width, height }} />
        )}
      />
      <View style={styles.legend}>
        {legendOf(t, findings).map(({ mark, label }) => (
          <LegendEntry key={mark} mark={mark} label={label} />
        ))}
      </View>
      {subject.kind === 'window' && <RealisedLine subject={subject} />}
    </Panel>
  );
}

interface ChartProps {
  findings: Findings;
  match: Match;
  timeframe: Timeframe;
  width: number;
  height: number;
}

const Chart = memo(function Chart({ timeframe, ...drawing }: ChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const fontSize = AXIS_FONT_SIZE * Math.min(MAX_AXIS_SCALE, useTextScale());
  const { ticker, startT, endT, forwardReturnPct } = drawing.match;
  const dates = formatDateRange(startT, endT, timeframe);
  return (
    <View
      accessible
      role="img"
      aria-label={t('echo.chart', { ticker, dates, move: formatSignedPct(forwardReturnPct) })}
    >
      <Svg width={drawing.width} height={drawing.height}>
        <OverlayDrawing {...drawing} palette={palette} fontSize={fontSize} />
      </Svg>
    </View>
  );
});

const LegendEntry = memo(function LegendEntry({ mark, label }: { mark: Mark; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.inline}>
      <Traces width={14} height={10} traces={[{ d: 'M0 5H14', ...strokesOf(usePalette())[mark] }]} />
      <Label variant="caption" tone="softInk">
        {label}
      </Label>
    </View>
  );
});

const RealisedLine = memo(function RealisedLine({
  subject,
}: {
  subject: FramedSubject;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const realised = realisedOf(subject);
  if (!realised) return null;
  const { symbolId, horizon } = subject.window;
  const ticker = tickerOf(symbolId);
  const words = realised.outcome
    ? t('echo.realised.whole', { ticker })
    : t('echo.realised.partial', { ticker, horizon, passed: realised.moves.length - 1 });
  return (
    <Explained
      figure="realised"
      spoken={`${words}: ${formatSignedPct(realised.movePct)}`}
      style={styles.realised}
    >
      <Label tone="accentInk" style={styles.names}>
        {words}
      </Label>
      <Label variant="heading" figures tone={toneOfMove(realised.movePct)}>
        {formatMove(realised.movePct)}
      </Label>
      <QuestionMark />
    </Explained>
  );
});

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    heading: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
    names: { flex: 1 },
    score: { alignItems: 'flex-end', justifyContent: 'flex-start' },
    inline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: SPACE.md,
      rowGap: SPACE.xs,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
    },
    realised: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.xs,
      borderTopWidth: 1,
      borderTopColor: palette.hairline,
    },
  }),
);
