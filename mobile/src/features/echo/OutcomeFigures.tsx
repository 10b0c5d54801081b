import { TOP_MATCHES, type Match } from '@echoes/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import type { Findings } from '@/lib/findings';
import { formatSignedPct, formatYears } from '@/lib/format';
import { horizonOf } from '@/src/features/matches';
import { BaselineGauge } from './BaselineGauge';
import { Explained, QuestionMark } from './Explained';
import { FigureTile, MoveTile, Tiles } from './FigureTile';
import { sharesOf } from './readings';

/** What followed the most similar matches. It is the same for every page of the pager. */
export const TopFigures = memo(function TopFigures({ findings }: { findings: Findings }): ReactElement {
  const { t } = useTranslation();
  const { subject, matches, stats, baseline } = findings;
  const { up, down } = sharesOf(stats);
  const years = formatYears(
    Math.min(...matches.map(({ startT }) => startT)),
    Math.max(...matches.map(({ endT }) => endT)),
  );
  const later =
    subject.kind === 'window'
      ? matches.slice(0, TOP_MATCHES).filter(({ endT }) => endT > subject.window.endT).length
      : 0;
  const survivors = t('echo.figure.survivors.label');
  return (
    <Group title={t('echo.top', { top: stats.count })}>
      <BaselineGauge stats={stats} baseline={baseline} />
      <Tiles>
        <FigureTile figure="up" tone="risingText" value={`${up}%`} />
        <FigureTile figure="down" tone="fallingText" value={`${down}%`} />
        <MoveTile figure="median" movePct={stats.medianMovePct} />
        <FigureTile
          broad
          figure="quartiles"
          value={t('echo.range', { low: formatSignedPct(stats.p25), high: formatSignedPct(stats.p75) })}
        />
        <FigureTile broad figure="frequency" value={t('echo.episodes', { count: matches.length, years })} />
      </Tiles>
      <View>
        {later > 0 && <Caveat figure="later" text={t('echo.later', { later, total: stats.count })} />}
        <Caveat figure="survivors" text={survivors} />
      </View>
    </Group>
  );
});

function Caveat({ figure, text }: { figure: 'later' | 'survivors'; text: string }): ReactElement {
  return (
    <Explained figure={figure} spoken={text} style={styles.caveat}>
      <QuestionMark />
      <Label variant="caption" tone="mutedText" style={styles.words}>
        {text}
      </Label>
    </Explained>
  );
}

/** What followed the echo in view. */
export const OwnFigures = memo(function OwnFigures({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  return (
    <Group title={t('echo.thisEcho', { horizon: horizonOf(match) })}>
      <Tiles>
        <MoveTile figure="move" movePct={match.forwardReturnPct} />
        <MoveTile figure="best" movePct={match.maxUpPct} />
        <MoveTile figure="worst" movePct={match.maxDownPct} />
      </Tiles>
    </Group>
  );
});

const styles = StyleSheet.create({
  caveat: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  words: { flex: 1 },
});
