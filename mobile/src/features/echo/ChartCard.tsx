import type { Match } from '@echoes/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { timeframeOf, type Findings } from '@/lib/findings';
import { formatDateRange, formatSignedPct, formatSimilarity, onTwoLines } from '@/lib/format';
import { TickerAndName, type Ranked } from '@/src/features/matches';
import { Explained, QuestionMark } from './Explained';
import { Legend } from './Legend';
import { OverlayDrawing } from './OverlayDrawing';
import { Pager } from './Pager';
import { RealisedLine } from './RealisedLine';

/** The least width of a card whose heading holds any dates on one line. */
const ONE_LINE_DATES = 270;

interface ChartCardProps {
  findings: Findings;
  entries: Ranked<Match>[];
  index: number;
  width: number;
  height: number;
  onChange: (index: number) => void;
}

/** The echo in view: its name and similarity, over charts that page sideways. */
export function ChartCard({ findings, entries, ...paging }: ChartCardProps): ReactElement {
  const { index, width, height } = paging;
  const { t } = useTranslation();
  const { subject } = findings;
  const { match, rank } = entries[index];
  const dates = formatDateRange(match.startT, match.endT, timeframeOf(findings));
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
          <Label variant="caption" tone="mutedText">
            {narrow ? onTwoLines(dates) : dates}
          </Label>
        </View>
        <Explained figure="similarity" spoken={`${similarity}, ${ranking}`} style={styles.score}>
          <Label variant="title" tone="echoText" figures>
            {similarity}
          </Label>
          <View style={styles.rank}>
            <Label variant="caption" tone="mutedText">
              {ranking}
            </Label>
            <QuestionMark />
          </View>
        </Explained>
      </View>
      <Pager
        label={t('echo.pager')}
        count={entries.length}
        {...paging}
        renderPage={(page) => <OverlayChart match={entries[page].match} {...{ findings, width, height }} />}
      />
      <Legend findings={findings} />
      {subject.kind === 'window' && <RealisedLine subject={subject} />}
    </Panel>
  );
}

const AXIS_FONT_SIZE = 11;
/** Larger axis text would leave a phone's chart no room. Every figure on it is also in the tiles. */
const MAX_AXIS_SCALE = 1.3;

interface OverlayChartProps {
  findings: Findings;
  match: Match;
  width: number;
  height: number;
}

/** The overlay on screen, in the user's theme and text size. */
const OverlayChart = memo(function OverlayChart(drawing: OverlayChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const fontSize = AXIS_FONT_SIZE * Math.min(MAX_AXIS_SCALE, useTextScale());
  const { ticker, startT, endT, forwardReturnPct } = drawing.match;
  const dates = formatDateRange(startT, endT, timeframeOf(drawing.findings));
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

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  names: { flex: 1 },
  score: { alignItems: 'flex-end', justifyContent: 'flex-start' },
  rank: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
