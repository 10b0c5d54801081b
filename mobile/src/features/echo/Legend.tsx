import { tickerOf, TOP_MATCHES } from '@echoes/core';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgPaths } from '@/components/charts/SvgPaths';
import { Label } from '@/components/ui/Label';
import type { Palette } from '@/constants/palette';
import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import type { Findings } from '@/lib/findings';
import { realisedOf } from './overlay';

export const Legend = memo(function Legend({ findings }: { findings: Findings }): ReactElement {
  const { t } = useTranslation();
  const strokes = strokesOf(usePalette());
  return (
    <View style={styles.legend}>
      {legendOf(t, findings).map(({ mark, label }) => (
        <View key={mark} style={styles.entry}>
          <SvgPaths width={14} height={10} paths={[{ d: 'M0 5H14', ...strokes[mark] }]} />
          <Label variant="caption" tone="mutedText">
            {label}
          </Label>
        </View>
      ))}
    </View>
  );
});

export type Mark = 'shape' | 'echo' | 'forward' | 'median' | 'band' | 'realised';

interface Stroke {
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
}

/** How each mark looks, on the chart and as a short line in a legend. */
export function strokesOf(palette: Palette): Record<Mark, Stroke> {
  const own = { stroke: palette.accentText, strokeWidth: 2 };
  return {
    shape: own,
    realised: own,
    echo: { stroke: palette.echo, strokeWidth: 2 },
    forward: { stroke: palette.echo, strokeWidth: 2, strokeDasharray: '5 3' },
    median: { stroke: palette.mutedText, strokeWidth: 1.25, strokeDasharray: '1.5 2' },
    band: { stroke: palette.echoTint, strokeWidth: 10 },
  };
}

export function legendOf(t: TFunction, { subject, matches }: Findings): { mark: Mark; label: string }[] {
  const framed = subject.kind === 'window';
  const labels: [Mark, string | false][] = [
    ['shape', !framed && t('echo.legend.shape')],
    ['echo', t(framed ? 'echo.legend.fitted' : 'echo.legend.echo')],
    ['forward', t('echo.legend.forward')],
    [
      'realised',
      framed &&
        realisedOf(subject) !== null &&
        t('echo.legend.realised', { ticker: tickerOf(subject.window.symbolId) }),
    ],
    ['median', t('echo.legend.median', { top: Math.min(TOP_MATCHES, matches.length) })],
    ['band', t('echo.legend.band')],
  ];
  return labels.flatMap(([mark, label]) => (label === false ? [] : [{ mark, label }]));
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
