import { TOP_MATCHES, type Match, type Timeframe, type TodayMatch } from '@echoes/core';
import { startTransition, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Label } from '@/components/ui/Label';
import { SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { MatchRow, ROW_HEIGHT, rowLayout } from './MatchRow';
import type { Sort } from './searchParams';

/** About this much of the window goes to the title and to whatever stands above the rows. */
const HEADER_ROOM = 410;
const ROWS_PER_STEP = 6;
/** Long enough for the last step to have been painted. */
const STEP_PAUSE_MS = 40;

/** How many rows to render: `first`, then more in steps up to `total`. It starts over once emptied. */
function useGrowingCount(total: number, first: number): number {
  const [count, setCount] = useState(first);
  if (total === 0 && count > first) setCount(first);
  useEffect(() => {
    if (count >= total) return;
    const timer = setTimeout(() => startTransition(() => setCount(count + ROWS_PER_STEP)), STEP_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count, total]);
  return count;
}

interface Ranked<Item> {
  match: Item;
  /** Its place by similarity, from 1, whatever the order shown. */
  rank: number;
}

/** By date, the newest comes first. */
export function inOrder<Item extends { endT: number }>(ranked: readonly Item[], sort: Sort): Ranked<Item>[] {
  const entries = ranked.map((match, index) => ({ match, rank: index + 1 }));
  return sort === 'date' ? entries.sort((a, b) => b.match.endT - a.match.endT || a.rank - b.rank) : entries;
}

interface MatchListProps<Item> {
  /** Ranked by similarity. */
  matches: readonly Item[];
  sort?: Sort;
  /** The user's closes or drawn points, of any number. Keep it the same array between renders. */
  shape: readonly number[];
  timeframe: Timeframe;
  onOpen: (match: Item) => void;
  /** Scrolls with the rows. */
  header?: ReactElement;
  empty?: ReactElement;
}

/**
 * Scrolls itself and runs to the edges, so it belongs in a `fixed` Page. Fifty rows need no recycling,
 * and a virtual list measures before it paints: this paints the rows in view, then adds the rest.
 */
export function MatchList<Item extends Match | TodayMatch>({
  matches,
  sort = 'similarity',
  shape,
  timeframe,
  onOpen,
  header,
  empty,
}: MatchListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const layout = useMemo(() => rowLayout(Math.min(width, SIZE.column), textScale), [width, textScale]);
  const entries = useMemo(() => inOrder(matches, sort), [matches, sort]);
  const shown = useGrowingCount(entries.length, Math.max(1, Math.ceil((height - HEADER_ROOM) / ROW_HEIGHT)));

  // One callback for good, so that rows already drawn are skipped as the list grows.
  const latest = useRef({ matches, onOpen });
  useEffect(() => void (latest.current = { matches, onOpen }));
  const open = useCallback((rank: number) => latest.current.onOpen(latest.current.matches[rank - 1]), []);

  const rows = entries
    .slice(0, shown)
    .map(({ match, rank }) => (
      <MatchRow key={match.id} {...{ match, rank, shape, timeframe, layout }} onOpen={open} />
    ));
  if (sort === 'similarity' && rows.length > TOP_MATCHES && matches[0].forwardReturnPct !== null) {
    const cut = (
      <Label key="cut" variant="caption" tone="mutedText" style={styles.cut}>
        {t('matches.uncounted', { top: TOP_MATCHES })}
      </Label>
    );
    rows.splice(TOP_MATCHES, 0, cut);
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {header}
      {entries.length === 0 ? empty : rows}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: SPACE.md },
    cut: { padding: SPACE.sm, textAlign: 'center', backgroundColor: palette.bar },
  }),
);
