import type { Match } from '@echoes/core';
import { memo, useEffect, useEffectEvent, useMemo, useState, type ReactElement, type ReactNode } from 'react';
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
import { formatCandleCount, formatCandleDate } from '@/lib/format';
import { horizonOf, inOrder, RiseVerdict, type Sort } from '@/src/features/matches';
import { ChartCard } from './ChartCard';
import { ContextTable } from './ContextTable';
import { OutcomeFigures } from './OutcomeFigures';
import { DATE_AXIS, useAxisFontSize } from './plot';
import { filtersText, subjectName } from './wording';

const SIDE_COLUMN = 380;
const MIN_CHART_COLUMN = 480;
/** The plot's share of the window's height, in one column and in two. */
const PLOT_SHARE = { stacked: 0.41, beside: 0.48 };
const SWIPING_PAUSE_MS = 1500;

interface EchoViewProps {
  /** Keep it the same object between renders, or every chart is drawn again. */
  findings: Findings;
  /** The most similar match is shown when this names none. */
  initialMatchId?: string;
  /** The order that swiping follows. */
  sort?: Sort;
  /** Keeps the echo in view in the screen's address, as `matchId`. */
  addressed?: boolean;
  /** Takes the place of the ticker, which moves to the line below. */
  title?: string;
  /** Shown above the chart. */
  notice?: ReactNode;
  recordLink?: ReactNode;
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
  recordLink,
  actions,
}: EchoViewProps): ReactElement {
  const { t } = useTranslation();
  const echoes = useMemo(
    () => inOrder(findings.matches, sort).map(({ match }) => match),
    [findings.matches, sort],
  );
  // Held by id, so that fresher findings with another ranking keep the same match in view.
  const [matchId, setMatchId] = useState(initialMatchId);
  const named = findings.matches.find(({ id }) => id === matchId);
  const match = named ?? findings.matches[0];
  const index = echoes.indexOf(match);
  const show = (page: number): void => setMatchId(echoes[page].id);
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
  const plotHeight = Math.max(200, windowHeight * PLOT_SHARE[twoColumns ? 'beside' : 'stacked']);
  const chartHeight = Math.round(plotHeight + DATE_AXIS * useAxisFontSize());

  const { subject } = findings;
  const name = subjectName(subject);
  const searched =
    subject.kind === 'shape'
      ? t('echo.ofShape')
      : t('echo.ofWindow', {
          candles: formatCandleCount(subject.window.length, subject.window.timeframe),
          date: formatCandleDate(subject.window.endT, subject.window.timeframe),
        });
  return (
    <Page
      broad
      title={title ?? (subject.kind === 'window' ? t('echo.title', { name }) : name)}
      subtitle={title === undefined ? searched : `${name} · ${searched}`}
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
            disabled={index === echoes.length - 1}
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
      <Summary findings={findings} />
      <View
        style={twoColumns ? styles.columns : styles.stack}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setScrollBar(Math.round(column - layout.width))
        }
      >
        <View style={{ width: cardWidth }}>
          <ChartCard
            findings={findings}
            echoes={echoes}
            index={index}
            width={cardWidth - 2}
            height={chartHeight}
            onChange={show}
          />
        </View>
        <View style={[styles.stack, twoColumns && styles.side]}>
          <OutcomeFigures findings={findings} recordLink={recordLink} />
          <ContextTable findings={findings} match={match} width={twoColumns ? side : width} />
        </View>
      </View>
    </Page>
  );
}

/** The verdict on the closest echoes, and the filters that chose them. */
const Summary = memo(function Summary({ findings }: { findings: Findings }): ReactElement {
  const { t } = useTranslation();
  const { subject, matches, stats, baseline } = findings;
  const filters = subject.kind === 'window' ? filtersText(subject.filters, subjectName(subject)) : null;
  return (
    <View style={styles.summary}>
      <Label variant="caption" tone="mutedText">
        {t('echo.verdict', { count: stats.count, horizon: horizonOf(matches[0]) })}
      </Label>
      <RiseVerdict stats={stats} baseline={baseline} />
      {filters !== null && (
        <Label variant="caption" tone="accentText">
          {filters}
        </Label>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { marginVertical: -SPACE.xs },
  stack: { gap: SPACE.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg },
  side: { flex: 1 },
  footer: { width: '100%', maxWidth: SIZE.sheet, alignSelf: 'center', gap: SPACE.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  disclaimer: { textAlign: 'center' },
});
