import type { Match, ScaledMatch, Timeframe, TodayMatch } from '@echoes/core';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { toneOfMove } from '@/constants/palette';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { formatDateRange, formatDecimal, formatMove, formatSignedPct, formatSimilarity } from '@/lib/format';
import { MatchThumbnail } from './MatchThumbnail';
import { windowCloses } from './paths';
import { TickerAndName } from './TickerAndName';

/** The least that a row takes. */
export const ROW_HEIGHT = 62;

/** An echo that moves this many times more or less than the window says so. */
const NOTABLE_SCALE = 2;

interface RowLayout {
  rank: number;
  sparkline: number;
  figures: number;
  /** With little room for its text, a row puts its picture and figures on a second line. */
  stacked: boolean;
}

export function rowLayout(width: number, textScale: number): RowLayout {
  const [rank, figures] = [18 * textScale, 56 * textScale];
  const room = width - 2 * SPACE.md - 3 * SPACE.sm - rank - figures;
  const stacked = room - 72 < 100 * textScale;
  const sparkline = stacked ? room + SPACE.sm : Math.max(72, Math.min(200, room - 168 * textScale));
  return { rank, sparkline, figures, stacked };
}

interface MatchRowProps {
  match: Match | ScaledMatch | TodayMatch;
  rank: number;
  shape: readonly number[];
  timeframe: Timeframe;
  layout: RowLayout;
  onOpen: (rank: number) => void;
}

export const MatchRow = memo(function MatchRow({
  match,
  rank,
  shape,
  timeframe,
  layout,
  onOpen,
}: MatchRowProps): ReactElement {
  const styles = useStyles();
  const { ticker, name, forwardReturnPct: move } = match;
  const dates = formatDateRange(match.startT, match.endT, timeframe);
  const similarity = formatSimilarity(match.similarity);
  const size = sizeText(match);
  const facts = { rank, ticker, dates, similarity };
  const spoken =
    move === null
      ? t('matches.row', facts)
      : t('matches.rowWithMove', { ...facts, move: formatSignedPct(move) });
  return (
    <Tappable
      aria-label={size ? `${spoken}, ${size}` : spoken}
      onPress={() => onOpen(rank)}
      style={[styles.row, layout.stacked && styles.stacked]}
    >
      <Label variant="caption" tone="mutedText" figures style={{ minWidth: layout.rank }}>
        {rank}
      </Label>
      <View style={layout.stacked ? { width: layout.sparkline + SPACE.sm + layout.figures } : styles.names}>
        <TickerAndName variant="heading" ticker={ticker} name={name} />
        <Label variant="caption" tone="mutedText">
          {breakingAtDash(dates)}
          {size !== null && `\n${size}`}
        </Label>
      </View>
      <MatchThumbnail match={match} shape={shape} width={layout.sparkline} />
      <View style={[styles.figures, { minWidth: layout.figures }]}>
        <Label strong figures>
          {similarity}
        </Label>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${match.similarity}%` }]} />
        </View>
        {move !== null && (
          <Label variant="caption" strong figures tone={toneOfMove(move)}>
            {formatMove(move)}
          </Label>
        )}
      </View>
    </Tappable>
  );
});

/** A window's echo is sized against that window. A drawn shape has no size, so its echo gives its own. */
function sizeText(match: Match | ScaledMatch | TodayMatch): string | null {
  if ('scale' in match) {
    const times = Math.max(match.scale, 1 / match.scale);
    if (times < NOTABLE_SCALE) return null;
    return t(match.scale > 1 ? 'matches.calmer' : 'matches.wilder', { times: formatDecimal(times) });
  }
  const closes = windowCloses(match);
  const depth = 100 * (1 - Math.min(...closes) / Math.max(...closes));
  return t('matches.size', { length: match.length, depth: formatDecimal(depth, depth < 1 ? 1 : 0) });
}

function breakingAtDash(dates: string): string {
  return dates.replaceAll(' ', '\u00a0').replace('–\u00a0', '– ');
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    row: {
      minHeight: ROW_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      columnGap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderTopWidth: 1,
      borderTopColor: palette.hairline,
    },
    stacked: { flexWrap: 'wrap', justifyContent: 'flex-end' },
    names: { flex: 1 },
    figures: { alignItems: 'flex-end' },
    track: {
      alignSelf: 'stretch',
      marginBottom: SPACE.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.mutedFill,
    },
    bar: { height: 3, borderRadius: RADIUS.pill, backgroundColor: palette.echo },
  }),
);
