import type { Match } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { SPACE } from '@/constants/tokens';
import { useTextScale } from '@/hooks/useTextScale';
import { timeframeOf, type Findings } from '@/lib/findings';
import { formatDateRange, formatSimilarity, onTwoLines } from '@/lib/format';
import { TickerAndName, type Ranked } from '@/src/features/matches';
import { Explained, QuestionMark } from './Explained';
import { Legend } from './Legend';
import { OverlayChart } from './OverlayChart';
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

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  names: { flex: 1 },
  score: { alignItems: 'flex-end', justifyContent: 'flex-start' },
  rank: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
