import type { Candle } from '@echoes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp, useDerivedValue } from 'react-native-reanimated';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import type { Series } from '@/hooks/queries/series';
import { abbreviateVolume, formatCandleDate, formatPrice, isIntraday } from '@/lib/format';
import { Contained, LiveLabel, type LabelText } from './LiveLabel';
import type { PlotProps } from './plotLayout';
import { closesAround, moveText } from './priceMove';

const PRICE_PAIRS = [
  ['o', 'h'],
  ['l', 'c'],
] as const;
const FIGURE = { variant: 'caption', figures: true, numberOfLines: 1 } as const;

const priceText = (price: number): LabelText => ({ text: price > 0 ? formatPrice(price) : '–' });

interface ReadoutCellProps {
  width: number;
  height: number;
  flexGrow?: number;
  children: ReactNode;
}

/** Has a set size, so that changing figures never rewrap the rows. */
function ReadoutCell({ children, ...size }: ReadoutCellProps): ReactElement {
  return (
    <View style={size}>
      <Contained style={styles.cell}>{children}</Contained>
    </View>
  );
}

/** The figures of the candle under the crosshair, or else of the one in view that is nearest the window's end. */
export function CandleReadout(props: PlotProps & { series: Series; priceWidth: number }): ReactElement {
  const { chart, layout, crosshairPoint, series, timeframe, priceWidth, lineHeight } = props;
  const { t } = useTranslation();
  const { throttled, columns, held, settled } = chart;
  // Null keeps the last figures, while a moving view would keep changing them.
  const index = useDerivedValue(() => {
    const { end } = throttled.get();
    const { from, to } = layout.get();
    const inView = end >= from && end <= to;
    const steady = settled.get() || (inView && !held.get());
    return crosshairPoint.get()?.index ?? (!steady ? null : inView ? end : clamp(end, from + 1, to - 1));
  });
  const reading = (name: keyof Candle) => (): number | undefined => {
    'worklet';
    const at = index.get();
    return at === null ? undefined : columns.get()[name][at];
  };
  const volumeName = t('frame.figure.v');
  const priceCell = priceWidth + 1.3 * lineHeight;
  return (
    <View testID="candle-readout" style={styles.readout}>
      <View style={styles.row}>
        <ReadoutCell width={(isIntraday(timeframe) ? 7.9 : 5.5) * lineHeight} height={lineHeight}>
          <LiveLabel
            {...FIGURE}
            strong
            read={reading('t')}
            format={(time) => ({
              text: Number.isNaN(time) ? t('common.loading') : formatCandleDate(time, timeframe),
            })}
          />
        </ReadoutCell>
        <ReadoutCell width={3.8 * lineHeight} height={lineHeight}>
          <LiveLabel
            {...FIGURE}
            read={() => {
              'worklet';
              const at = index.get();
              return at === null ? undefined : closesAround(columns.get(), at - 1, at);
            }}
            format={(closes) => moveText(closes, series, ({ kind }) => t(`frame.breakMarks.${kind}`))}
          />
        </ReadoutCell>
        <ReadoutCell width={4.4 * lineHeight} height={lineHeight}>
          <LiveLabel
            {...FIGURE}
            tone="mutedText"
            read={reading('v')}
            format={(volume) => ({ text: volume > 0 ? `${volumeName} ${abbreviateVolume(volume)}` : '' })}
          />
        </ReadoutCell>
      </View>
      <View style={styles.row}>
        {PRICE_PAIRS.map((pair) => (
          // Spare room goes to the cells, for old prices that are longer than today's.
          <View key={pair[0]} style={[styles.row, styles.grown, { maxWidth: 2.6 * priceCell }]}>
            {pair.map((name) => (
              <ReadoutCell key={name} width={priceCell} height={lineHeight} flexGrow={1}>
                <Label {...FIGURE} tone="mutedText">
                  {t(`frame.figure.${name}`)}
                </Label>
                <LiveLabel {...FIGURE} read={reading(name)} format={priceText} />
              </ReadoutCell>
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
