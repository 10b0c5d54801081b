import { percentChange, rangeByStep, tickerOf } from '@echoes/core';
import { t } from 'i18next';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { adjustable } from '@/components/charts/adjustable';
import { CrosshairArea } from '@/components/charts/Crosshair';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import type { Findings } from '@/lib/findings';
import { abbreviateVolume, formatCandleDate, formatPrice, formatSignedPct } from '@/lib/format';
import type { Echo } from './overlayLayout';
import type { Plot } from './plot';
import { echoEpisode, ownEpisode, useEpisodeCandles, type Episode, type EpisodeCandles } from './queries';
import { spanText } from './wording';

/** The height of the chart's heading, which the readout covers so that the finger hides none of it. */
export const HEADING_HEIGHT = 72;

interface Reading {
  tone: 'ownLine' | 'echoText';
  ticker: string;
  when: string;
  /** With its distance from the window's last close. */
  close: string;
  details: string;
}

/** Candle `index`, counted from the window's first. Without `loaded` candles, the path still gives its close. */
function readCandle(
  episode: Episode,
  loaded: EpisodeCandles | undefined,
  index: number,
): Omit<Reading, 'tone'> {
  const { symbolId, timeframe, path, length } = episode;
  const candle = loaded?.candles[loaded.start + index];
  const step = index - length + 1;
  const close = candle?.c ?? path[index];
  // The lead-in gets no percentage, since a break may lie in it.
  const move = index in path ? ` (${formatSignedPct(percentChange(path[length - 1], path[index]))})` : '';
  const reading = {
    ticker: tickerOf(symbolId),
    close: close ? formatPrice(close) + move : t('echo.read.none'),
  };
  if (!candle) {
    const side = step > 0 ? 'after' : step < 0 ? 'before' : 'last';
    return { ...reading, when: t(`echo.read.${side}`, { count: Math.abs(step) }), details: '' };
  }
  const [open, high, low] = [candle.o, candle.h, candle.l].map(formatPrice);
  const volume = candle.v ? t('echo.read.volume', { volume: abbreviateVolume(candle.v) }) : '';
  const details = t('echo.read.prices', { open, high, low }) + volume;
  return { ...reading, when: formatCandleDate(candle.t, timeframe), details };
}

interface ChartReaderProps {
  findings: Findings;
  match: Echo;
  plot: Plot;
  /** How many of the plot's candles come before the window. */
  leadIn?: number;
  children: ReactNode;
}

/** A crosshair over a chart, which reads the user's candle and the echo's side by side. */
export function ChartReader({ findings, match, plot, leadIn = 0, children }: ChartReaderProps): ReactElement {
  const styles = useStyles();
  const minHeight = HEADING_HEIGHT * useTextScale();
  const { origin, barSpacing, count } = plot;
  const { subject } = findings;
  const [index, setIndex] = useState<number | null>(null);
  const echo = echoEpisode(findings, match);
  const own = subject.kind === 'window' ? ownEpisode(subject) : echo;
  const ownCandles = useEpisodeCandles(own, index !== null).data;
  const echoCandles = useEpisodeCandles(echo, index !== null).data;
  const steps = useMemo(() => rangeByStep(findings.matches), [findings.matches]);

  const readings: Reading[] = [];
  if (index !== null) {
    if (subject.kind === 'window') {
      const loaded = ownCandles ?? { candles: subject.candles, start: 0 };
      const reading = readCandle(own, loaded, index - leadIn);
      const range = steps[index - leadIn - own.length + 1];
      // Where the user's prices have ended, the band is all there is to read.
      if (range) reading.details ||= t('echo.read.range', { span: spanText(range.p25, range.p75) });
      readings.push({ tone: 'ownLine', ...reading });
    }
    readings.push({ tone: 'echoText', ...readCandle(echo, echoCandles, index - leadIn) });
  }
  const now = index ?? leadIn + match.length - 1;
  const text = readings.map(({ ticker, when, close }) => `${ticker}, ${when}: ${close}`).join('. ');
  const step = (by: number): void => setIndex(clamp(now + by, 0, count - 1));

  return (
    <View>
      <CrosshairArea {...{ origin, barSpacing, count }} onChange={setIndex}>
        {children}
      </CrosshairArea>
      <View
        {...adjustable(t('echo.read.label'), { now, max: count - 1, text }, step)}
        onBlur={() => setIndex(null)}
        style={styles.slider}
      />
      {index !== null && (
        <View aria-hidden testID="echo-readout" style={[styles.readout, { minHeight }]}>
          {readings.map(({ tone, ticker, when, close, details }) => (
            <View key={tone}>
              <View style={styles.line}>
                <Label variant="caption" strong tone={tone}>
                  {ticker}
                </Label>
                <Label variant="caption" figures numberOfLines={1} style={styles.when}>
                  {when}
                </Label>
                <Label variant="caption" strong figures>
                  {close}
                </Label>
              </View>
              <Label variant="caption" tone="mutedText" figures numberOfLines={1}>
                {details || '\u00a0'}
              </Label>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    // Lies over the dates, for keyboards and screen readers.
    slider: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SPACE.lg, pointerEvents: 'none' },
    readout: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: '100%',
      justifyContent: 'space-evenly',
      paddingHorizontal: SPACE.md,
      backgroundColor: palette.card,
      pointerEvents: 'none',
    },
    line: { flexDirection: 'row', gap: SPACE.sm },
    when: { flex: 1 },
  }),
);
