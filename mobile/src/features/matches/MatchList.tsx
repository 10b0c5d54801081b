import { TOP_MATCHES, type Match, type Timeframe, type TodayMatch } from '@echoes/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { Label } from '@/components/ui/Label';
import { SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { MatchRow, rowLayout } from './MatchRow';
import { inOrder, type Sort } from './order';

interface MatchListProps<Item> {
  /** Ranked by similarity. */
  matches: readonly Item[];
  sort?: Sort;
  /** The user's closes or drawn points, of any number. */
  shape: readonly number[];
  timeframe: Timeframe;
  onOpen: (match: Item) => void;
  /** Scrolls with the rows. */
  header?: ReactElement;
  empty?: ReactElement;
}

/** Scrolls itself and runs to the edges, so it belongs in a `fixed` Page. */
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
  const layout = rowLayout(Math.min(useWindowDimensions().width, SIZE.column), useTextScale());
  const entries = useMemo(() => inOrder(matches, sort), [matches, sort]);
  return (
    <FlatList
      data={entries}
      keyExtractor={({ match }) => match.id}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      renderItem={({ item: { match, rank } }) => (
        <>
          {sort === 'similarity' && rank === TOP_MATCHES + 1 && match.forwardReturnPct !== null && (
            <Label variant="caption" tone="softInk" style={styles.cut}>
              {t('matches.uncounted', { top: TOP_MATCHES })}
            </Label>
          )}
          <MatchRow {...{ match, rank, shape, timeframe, layout }} onPress={() => onOpen(match)} />
        </>
      )}
    />
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: SPACE.md },
    cut: { padding: SPACE.sm, textAlign: 'center', backgroundColor: palette.bar },
  }),
);
