import { TOP_MATCHES } from '@echoes/core';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { toneOfMove, type Palette } from '@/constants/palette';
import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import type { Findings } from '@/lib/findings';
import { formatSignedPct } from '@/lib/format';
import { frequencyText, horizonOf } from '@/src/features/matches';
import { HelpButton } from './HelpButton';
import { sharesOf } from './readings';
import { spanText, subjectName } from './wording';

interface OutcomeFiguresProps {
  findings: Findings;
  recordLink?: ReactNode;
}

/** What followed the most similar echoes: at the user's size, and as they really moved. */
export const OutcomeFigures = memo(function OutcomeFigures({
  findings,
  recordLink,
}: OutcomeFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { subject, matches, stats, range, frequency } = findings;
  const { up, down } = sharesOf(stats);
  const framed = subject.kind === 'window';
  const later = framed
    ? matches.slice(0, TOP_MATCHES).filter(({ endT }) => endT > subject.window.endT).length
    : 0;
  const notes = [
    frequencyText(frequency),
    later > 0 && t('echo.later', { later, total: stats.count }),
    t('echo.survivors'),
  ].filter(Boolean);
  return (
    <>
      {range && (
        <Group
          title={t('echo.atSize', { name: subjectName(subject), horizon: horizonOf(matches[0]) })}
          aside={<HelpButton topic="range" />}
        >
          <View style={styles.tiles}>
            <FigureTile broad label={t('echo.legend.middle')} value={spanText(range.p25, range.p75)} />
            <FigureTile broad label={t('echo.legend.outer')} value={spanText(range.p10, range.p90)} />
          </View>
        </Group>
      )}
      {recordLink !== undefined && <Panel style={styles.link}>{recordLink}</Panel>}
      <Group title={t('echo.top', { count: stats.count })} aside={<HelpButton topic="figures" />}>
        <View testID="statistics" style={styles.tiles}>
          <FigureTile label={t('echo.figure.up')} tone="risingText" value={`${up}%`} />
          <FigureTile label={t('echo.figure.down')} tone="fallingText" value={`${down}%`} />
          <FigureTile
            label={t('echo.figure.median')}
            tone={toneOfMove(stats.medianMovePct)}
            value={formatSignedPct(stats.medianMovePct)}
          />
          <FigureTile broad label={t('echo.figure.quartiles')} value={spanText(stats.p25, stats.p75)} />
        </View>
        <Label variant="caption" tone="mutedText">
          {notes.join('. ')}.
        </Label>
      </Group>
    </>
  );
});

interface FigureTileProps {
  label: string;
  value: string;
  tone?: keyof Palette;
  /** For a value too long for a third of a phone's width. */
  broad?: boolean;
}

function FigureTile({ label, value, tone, broad }: FigureTileProps): ReactElement {
  const backgroundColor = usePalette()[tone ?? 'echo'];
  return (
    <Panel accessible style={[styles.tile, { flexBasis: (broad ? 160 : 84) * useTextScale() }]}>
      <View style={[styles.accent, { backgroundColor }]} />
      <Label variant="caption" tone="mutedText">
        {label}
      </Label>
      <Label strong tone={tone} figures>
        {value}
      </Label>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, flexShrink: 1, gap: SPACE.hair, padding: SPACE.sm + SPACE.hair },
  accent: { position: 'absolute', top: 0, left: 0, right: 0, height: 2, opacity: 0.7 },
  link: { paddingVertical: 0 },
});
