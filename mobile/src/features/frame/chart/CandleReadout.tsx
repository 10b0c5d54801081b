import type { Candle, Timeframe } from '@echoes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import { abbreviateVolume, formatCandleDate, formatPrice, isIntraday } from '@/lib/format';
import { LiveLabel } from './live/LiveLabel';
import type { Wording } from './live/props';
import { Sealed } from './live/Sealed';
import type { Sighting } from './scene';
import type { Chart } from './useChart';
import { wordMove } from './wordMove';

const PRICE_PAIRS = [
  ['o', 'h'],
  ['l', 'c'],
] as const;
const FIGURE = { variant: 'caption', figures: true, numberOfLines: 1 } as const;

const wordPrice = (price: number): Wording => ({ text: price > 0 ? formatPrice(price) : '–' });

interface CellProps {
  width: number;
  height: number;
  flexGrow?: number;
  children: ReactNode;
}

/** Has a set size, so that changing figures never rewrap the rows. */
function Cell({ children, ...size }: CellProps): ReactElement {
  return (
    <View style={size}>
      <Sealed style={styles.cell}>{children}</Sealed>
    </View>
  );
}

interface CandleReadoutProps {
  chart: Chart;
  sighting: DerivedValue<Sighting | null>;
  timeframe: Timeframe;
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
  const { worded, columns } = chart;
  const index = useDerivedValue(() => sighting.get()?.index ?? worded.get().end);
  const reading = (name: keyof Candle) => (): number => {
    'worklet';
    return columns.get()[name][index.get()];
  };
  const volumeName = t('frame.figure.v');
  const priceCell = priceWidth + 1.3 * lineHeight;
  return (
    <View testID="candle-readout" style={styles.readout}>
      <View style={styles.row}>
        <Cell width={(isIntraday(timeframe) ? 7.9 : 5.5) * lineHeight} height={lineHeight}>
          <LiveLabel
            {...FIGURE}
            strong
            read={reading('t')}
            word={(time) => ({
              text: Number.isNaN(time) ? t('common.loading') : formatCandleDate(time, timeframe),
            })}
          />
        </Cell>
        <Cell width={3.8 * lineHeight} height={lineHeight}>
          <LiveLabel
            {...FIGURE}
            read={() => {
              'worklet';
              return [columns.get().c[index.get() - 1], columns.get().c[index.get()]];
            }}
            word={wordMove}
          />
        </Cell>
        <Cell width={4.4 * lineHeight} height={lineHeight}>
          <LiveLabel
            {...FIGURE}
            tone="mutedText"
            read={reading('v')}
            word={(volume) => ({ text: volume > 0 ? `${volumeName} ${abbreviateVolume(volume)}` : '' })}
          />
        </Cell>
      </View>
      <View style={styles.row}>
        {PRICE_PAIRS.map((pair) => (
          // Spare room goes to the cells, for old prices that are longer than today's.
          <View key={pair[0]} style={[styles.row, styles.grown, { maxWidth: 2.6 * priceCell }]}>
            {pair.map((name) => (
              <Cell key={name} width={priceCell} height={lineHeight} flexGrow={1}>
                <Label {...FIGURE} tone="mutedText">
                  {t(`frame.figure.${name}`)}
                </Label>
                <LiveLabel {...FIGURE} read={reading(name)} word={wordPrice} />
              </Cell>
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
  cell: { flexDirection: 'row', gap: SPACE.xs },
  grown: { flexGrow: 1 },
});
