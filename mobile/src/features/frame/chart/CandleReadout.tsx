import { percentChange, type Candle, type Timeframe } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Label, toneOfMove } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import { formatCandleDate, formatMove, formatPrice, abbreviateVolume, isIntraday } from '@/lib/format';
import { BROWSER_STYLES } from './browser';
import { LiveLabel } from './live/LiveLabel';
import type { Wording } from './live/props';
import type { Sighting } from './scene';
import type { Chart } from './useChart';

const PRICE_PAIRS = [
  ['o', 'h'],
  ['l', 'c'],
] as const;
const FIGURE = { variant: 'caption', figures: true, numberOfLines: 1 } as const;

const wordPrice = (price: number): Wording => ({ text: price > 0 ? formatPrice(price) : '–' });

/** Says nothing of a move with an end that is missing. */
export function wordMove([from, to]: number[]): Wording {
  const move = percentChange(from, to);
  return Number.isNaN(move) ? { text: '' } : { text: formatMove(move), tone: toneOfMove(move) };
}

interface CandleReadoutProps {
  chart: Chart;
  sighting: DerivedValue<Sighting | null>;
  timeframe: Timeframe;
  /** Cells have fixed widths, so that changing figures never rewrap the rows. */
  priceWidth: number;
  lineHeight: number;
}

/** The figures of the candle under the crosshair, or else of the window's last. */
export function CandleReadout({
  chart,
  sighting,
  timeframe,
  priceWidth,
  lineHeight,
}: CandleReadoutProps): ReactElement {
  const { t } = useTranslation();
  const { framed, columns } = chart;
  const index = useDerivedValue(() => sighting.get()?.index ?? framed.get().end);
  const reading = (name: keyof Candle) => (): number => {
    'worklet';
    return columns.get()[name][index.get()];
  };
  const volumeName = t('frame.figure.v');
  const cell = (lines: number): StyleProp<ViewStyle> => [
    styles.cell,
    { width: lines * lineHeight, height: lineHeight },
  ];
  const priceLines = priceWidth / lineHeight + 1.3;
  return (
    <View testID="candle-readout" style={styles.readout}>
      <View style={styles.row}>
        <View style={cell(isIntraday(timeframe) ? 7.9 : 5.5)}>
          <LiveLabel
            {...FIGURE}
            strong
            read={reading('t')}
            word={(time) => ({
              text: Number.isNaN(time) ? t('common.loading') : formatCandleDate(time, timeframe),
            })}
          />
        </View>
        <View style={cell(3.8)}>
          <LiveLabel
            {...FIGURE}
            read={() => {
              'worklet';
              return [columns.get().c[index.get() - 1], columns.get().c[index.get()]];
            }}
            word={wordMove}
          />
        </View>
        <View style={cell(4.4)}>
          <LiveLabel
            {...FIGURE}
            tone="softInk"
            read={reading('v')}
            word={(volume) => ({ text: volume > 0 ? `${volumeName} ${abbreviateVolume(volume)}` : '' })}
          />
        </View>
      </View>
      <View style={styles.row}>
        {PRICE_PAIRS.map((pair) => (
          // Spare room goes to the cells, for old prices that are longer than today's.
          <View key={pair[0]} style={[styles.row, styles.grown, { maxWidth: 2.6 * priceLines * lineHeight }]}>
            {pair.map((name) => (
              <View key={name} style={[cell(priceLines), styles.grown]}>
                <Label {...FIGURE} tone="softInk">
                  {t(`frame.figure.${name}`)}
                </Label>
                <LiveLabel {...FIGURE} read={reading(name)} word={wordPrice} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { paddingLeft: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.hair },
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  cell: { flexDirection: 'row', gap: SPACE.xs, ...BROWSER_STYLES.sealed },
  grown: { flexGrow: 1 },
});
