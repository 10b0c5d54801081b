import { RANGE_MIN_MATCHES } from '@echoes/core';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgPaths, type SvgPath } from '@/components/charts/SvgPaths';
import { Label } from '@/components/ui/Label';
import type { Palette } from '@/constants/palette';
import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import type { Findings } from '@/lib/findings';
import { realisedOf } from './overlay';
import { subjectName } from './wording';

export const SWATCH = { width: 14, height: 10 };

export type Mark = 'candles' | 'own' | 'echo' | 'forward' | 'band' | 'held' | 'missed';

/** How each mark looks on a chart, with the path that stands for it in a legend. */
export function strokesOf(palette: Palette): Record<Mark, SvgPath> {
  const line = { d: 'M0 5H14', strokeWidth: 2 };
  return {
    candles: { d: 'M7 0V10M5.5 2V8M8.5 2V8', stroke: palette.risingCandle, strokeWidth: 1.6 },
    own: { ...line, stroke: palette.ownLine },
    echo: { ...line, stroke: palette.echo },
    forward: { ...line, stroke: palette.echo, strokeDasharray: '5 3' },
    band: { d: 'M0 0H14V10H0', fill: palette.echoTint },
    held: { d: dotPath(7, 5, 3), fill: palette.ownLine },
    missed: { d: dotPath(7, 5, 3), stroke: palette.cautionText, strokeWidth: 1.25 },
  };
}

export function dotPath(x: number, y: number, r: number): string {
  return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
}

export interface LegendEntry {
  /** Drawn over each other. */
  marks: Mark[];
  label: string;
}

export function bandLegend(): LegendEntry[] {
  return [
    { marks: ['band', 'band'], label: t('echo.legend.middle') },
    { marks: ['band'], label: t('echo.legend.outer') },
  ];
}

export function legendOf({ subject, matches }: Findings): LegendEntry[] {
  const name = subjectName(subject);
  const framed = subject.kind === 'window';
  const entries: LegendEntry[] = [
    { marks: [framed ? 'candles' : 'own'], label: name },
    { marks: ['echo'], label: t(framed ? 'echo.legend.resized' : 'echo.legend.echo') },
    { marks: ['forward'], label: t('echo.legend.forward') },
  ];
  if (matches.length >= RANGE_MIN_MATCHES) entries.push(...bandLegend());
  if (framed && realisedOf(subject))
    entries.push({ marks: ['own'], label: t('echo.legend.realised', { name }) });
  return entries;
}

export const Legend = memo(function Legend({ entries }: { entries: LegendEntry[] }): ReactElement {
  const strokes = strokesOf(usePalette());
  return (
    <View style={styles.legend}>
      {entries.map(({ marks, label }) => (
        <View key={label} style={styles.entry}>
          <SvgPaths {...SWATCH} paths={marks.map((mark) => strokes[mark])} />
          <Label variant="caption" tone="mutedText">
            {label}
          </Label>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm + SPACE.xs,
    rowGap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
