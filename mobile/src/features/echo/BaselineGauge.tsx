import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import type { Findings } from '@/lib/findings';
import { formatDecimal } from '@/lib/format';
import { RiseCount, riseCountText } from '@/src/features/matches';
import { Explained, QuestionMark } from './Explained';
import { compareWithBaseline } from './readings';

const DOT = 10;

/** The share that rose as a dot, its 95% interval as a bar, and the usual share as a tick, from 0 to 100%. */
export function BaselineGauge({ stats, baseline }: Pick<Findings, 'stats' | 'baseline'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lowPct, highPct, verdict, decimals } = compareWithBaseline(stats, baseline);
  const [low, high, usual] = [lowPct, highPct, baseline.upPct ?? 0].map((share) =>
    formatDecimal(share, decimals),
  );
  const reading = t(`echo.interval.${verdict ?? 'alone'}`, { low, high, baseline: usual });
  return (
    <Explained figure="baseline" spoken={`${riseCountText(t, stats, baseline).join('')}. ${reading}`}>
      <Panel>
        <View style={styles.heading}>
          <View style={styles.words}>
            <RiseCount stats={stats} baseline={baseline} />
          </View>
          <QuestionMark />
        </View>
        <View style={styles.heading}>
          <Label variant="caption" tone="mutedText">
            0%
          </Label>
          <View style={styles.gauge}>
            <View style={styles.track} />
            <View style={[styles.interval, { left: `${lowPct}%`, width: `${highPct - lowPct}%` }]} />
            <View style={[styles.dot, { left: `${stats.upPct}%` }]} />
            {baseline.upPct !== null && <View style={[styles.usual, { left: `${baseline.upPct}%` }]} />}
          </View>
          <Label variant="caption" tone="mutedText">
            100%
          </Label>
        </View>
        <Label variant="caption" tone="mutedText">
          {reading}
        </Label>
      </Panel>
    </Explained>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    words: { flex: 1 },
    gauge: { flex: 1, height: 18, justifyContent: 'center' },
    track: { height: 4, borderRadius: RADIUS.pill, backgroundColor: palette.mutedFill },
    interval: {
      position: 'absolute',
      height: DOT,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.echo,
      opacity: 0.35,
    },
    dot: {
      position: 'absolute',
      width: DOT,
      height: DOT,
      marginLeft: -DOT / 2,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.echo,
    },
    usual: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 2,
      marginLeft: -1,
      backgroundColor: palette.mainText,
    },
  }),
);
