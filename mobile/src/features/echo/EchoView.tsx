import { tickerOf, type Match } from '@echoes/core';
import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Page } from '@/components/screens/Page';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { Label } from '@/components/ui/Label';
import { Notice } from '@/components/ui/Notice';
import { SIZE, SPACE } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTextScale } from '@/hooks/useTextScale';
import type { Findings } from '@/lib/findings';
import { formatCandleDate } from '@/lib/format';
import { inOrder, type Sort } from '@/src/features/matches';
import { ChartCard } from './ChartCard';
import { ContextTable } from './ContextTable';
import { OwnFigures, TopFigures } from './OutcomeFigures';

const SIDE_COLUMN = 380;
const MIN_CHART_COLUMN = 480;
const SWIPING_PAUSE_MS = 500;

interface EchoViewProps {
  /** Keep it the same object between renders, or every chart is drawn again. */
  findings: Findings;
  /** The most similar match is shown when this names none. */
  initialMatchId?: string;
  /** The order that swiping follows. */
  sort?: Sort;
  /** Keeps the echo in view in the screen's address, as `matchId`. */
  addressed?: boolean;
  /** Takes the place of "Echo 1 of 50", which moves to the line below. */
  title?: string;
  /** Shown above the chart. */
  notice?: ReactNode;
  /** Up to three EchoAction buttons. */
  actions?: (match: Match) => ReactNode;
}

/** The whole Echo page. It makes no request of its own. */
export function EchoView({
  findings,
  initialMatchId,
  sort = 'similarity',
  addressed,
  title,
  notice,
  actions,
}: EchoViewProps): ReactElement {
  const { t } = useTranslation();
  const entries = useMemo(() => inOrder(findings.matches, sort), [findings.matches, sort]);
  // Held by id, so that fresher findings with another ranking keep the same match in view.
  const [matchId, setMatchId] = useState(initialMatchId);
  const named = findings.matches.find(({ id }) => id === matchId);
  const match = named ?? findings.matches[0];
  const index = entries.findIndex((entry) => entry.match === match);
  const show = (page: number): void => setMatchId(entries[page].match.id);
  const navigation = useAppNavigation();
  // Rewriting an address renders the navigator, so it waits until swiping has stopped.
  const report = useEffectEvent(
    () => addressed && matchId !== initialMatchId && navigation.setParams({ matchId }),
  );
  useEffect(() => {
    const timer = setTimeout(() => report(), SWIPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [matchId]);

  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  // A desktop's scroll bar takes a part of the width that only measuring tells.
  const [scrollBar, setScrollBar] = useState(0);
  const column = Math.min(windowWidth, SIZE.wideColumn) - 2 * SPACE.md;
  const width = column - scrollBar;
  const side = SIDE_COLUMN * useTextScale();
  const twoColumns = width >= side + MIN_CHART_COLUMN;
  const cardWidth = Math.floor(twoColumns ? width - side - SPACE.lg : width);
  const chartHeight = Math.round(
    Math.max(200, Math.min(cardWidth * 0.7, windowHeight * (twoColumns ? 0.56 : 0.34))),
  );

  const position = t('echo.position', { position: index + 1, total: entries.length });
  const subject = describeSubject(t, findings);
  return (
    <Page
      broad
      title={title ?? position}
      subtitle={title === undefined ? subject : `${position} · ${subject}`}
      aside={
        <>
          <AppIconButton
            icon="arrow-left"
            label={t('echo.previous')}
            disabled={index === 0}
            onPress={() => show(index - 1)}
          />
          <AppIconButton
            icon="arrow-right"
            label={t('echo.next')}
            disabled={index === entries.length - 1}
            onPress={() => show(index + 1)}
          />
        </>
      }
      footer={
        <View style={styles.footer}>
          {actions && <View style={styles.actions}>{actions(match)}</View>}
          <Label variant="caption" tone="mutedText" style={styles.disclaimer}>
            {t('common.notAdvice')}
          </Label>
        </View>
      }
    >
      {notice}
      {matchId !== undefined && !named && (
        <Notice calm title={t('echo.missing')} hint={t('echo.missingHint')} />
      )}
      <View
        style={twoColumns ? styles.columns : styles.stack}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setScrollBar(Math.round(column - layout.width))
        }
      >
        <ChartCard
          findings={findings}
          entries={entries}
          index={index}
          width={cardWidth - 2}
          height={chartHeight}
          onChange={show}
        />
        <View style={[styles.stack, twoColumns && styles.side]}>
          <OwnFigures match={match} />
          <TopFigures findings={findings} />
          <ContextTable findings={findings} match={match} width={twoColumns ? side : width} />
        </View>
      </View>
    </Page>
  );
}

function describeSubject(t: TFunction, { subject }: Findings): string {
  if (subject.kind === 'shape') return t('echo.ofShape');
  const { symbolId, length, timeframe, endT } = subject.window;
  return t('echo.ofWindow', {
    ticker: tickerOf(symbolId),
    length,
    timeframe,
    date: formatCandleDate(endT, timeframe),
  });
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg },
  side: { flex: 1 },
  footer: { width: '100%', maxWidth: SIZE.sheet, alignSelf: 'center', gap: SPACE.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  disclaimer: { textAlign: 'center' },
});
