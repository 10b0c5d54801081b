import { percentChange, type Timeframe } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Label, toneOfMove } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import { formatCandleDate, formatMove, formatPrice, formatVolume } from '@/lib/format';
import { DESKTOP_STYLES } from './desktop';
import { LiveLabel } from './live/LiveLabel';
import type { Wording } from './live/props';
import { candleAt, type Scene } from './scene';
import type { Chart } from './useChart';

const PRICES = ['o', 'h', 'l', 'c'] as const;
const FIGURE = { variant: 'caption', figures: true, numberOfLines: 1 } as const;

const wordPrice = (price: number): Wording => ({ text: price > 0 ? formatPrice(price) : '–' });

/** Says nothing of a move with an end that is missing. */
export function wordMove([from, to]: number[]): Wording {
  const move = percentChange(from, to);
  return Number.isNaN(move) ? { text: '' } : { text: formatMove(move), tone: toneOfMove(move) };
}

interface CandleReadoutProps {
  chart: Chart;
  scene: DerivedValue<Scene>;
  timeframe: Timeframe;
  /** Cells keep the width of the longest price, so that changing figures never rewrap the rows. */
  priceWidth: number;
  lineHeight: number;
}

/** The figures of the candle under the crosshair, or else of the window's last. */
export function CandleReadout({
  chart,
  scene,
  timeframe,
  priceWidth,
  lineHeight,
}: CandleReadoutProps): ReactElement {
  const { t } = useTranslation();
  const { crosshair, framed, columns } = chart;
  const index = useDerivedValue(() => {
    const pointer = crosshair.get();
    return pointer ? candleAt(scene.get(), pointer.x) : framed.get().end;
  });
  const reading = (name: 't' | 'v' | (typeof PRICES)[number]) => (): number => {
    'worklet';
    return columns.get()[name][index.get()];
  };
  const volumeName = t('frame.figure.v');
  return (
    <View testID="candle-readout" style={styles.readout}>
      <View style={[styles.row, styles.day, { height: lineHeight }]}>
        <LiveLabel
          {...FIGURE}
          strong
          read={reading('t')}
          word={(time) => ({
            text: Number.isNaN(time) ? t('common.loading') : formatCandleDate(time, timeframe),
          })}
        />
        <LiveLabel
          {...FIGURE}
          read={() => {
            'worklet';
            return [columns.get().c[index.get() - 1], columns.get().c[index.get()]];
          }}
          word={wordMove}
        />
        <LiveLabel
          {...FIGURE}
          tone="softInk"
          read={reading('v')}
          word={(volume) => ({ text: volume > 0 ? `${volumeName} ${formatVolume(volume)}` : '' })}
        />
      </View>
      <View style={styles.prices}>
        {PRICES.map((name) => (
          <View key={name} style={[styles.row, { width: priceWidth + 1.3 * lineHeight, height: lineHeight }]}>
            <Label {...FIGURE} tone="softInk">
              {t(`frame.figure.${name}`)}
            </Label>
            <LiveLabel {...FIGURE} read={reading(name)} word={wordPrice} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { paddingLeft: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.hair },
  row: { flexDirection: 'row', gap: SPACE.xs, ...DESKTOP_STYLES.sealed },
  day: { gap: SPACE.sm },
  prices: { flexDirection: 'row', flexWrap: 'wrap' },
});
