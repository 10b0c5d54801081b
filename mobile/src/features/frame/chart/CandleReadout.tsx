import { percentChange, type Timeframe } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import type { CandleColumns } from '@/components/charts/candlePaths';
import { Label, toneOfMove } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import { formatCandleDate, formatMove, formatPrice, formatVolume } from '@/lib/format';
import { candleAt, type Scene } from './scene';
import type { Chart } from './useChart';
import { useMirror } from './useMirror';

const PRICES = ['o', 'h', 'l', 'c'] as const;

interface CandleReadoutProps {
  chart: Chart;
  scene: DerivedValue<Scene>;
  columns: CandleColumns;
  timeframe: Timeframe;
  /** The width of the longest price. Cells keep it, so that changing figures never rewrap the rows. */
  priceWidth: number;
}

/** The figures of the candle under the crosshair, or else of the window's last. */
export function CandleReadout({
  chart: { crosshair, framed },
  scene,
  columns,
  timeframe,
  priceWidth,
}: CandleReadoutProps): ReactElement {
  const { t } = useTranslation();
  const index =
    useMirror(() => {
      'worklet';
      const pointer = crosshair.get();
      return pointer ? candleAt(scene.get(), pointer.x) : framed.get().end;
    }) ?? -1;
  const loaded = columns.c[index] > 0;
  const move = percentChange(columns.c[index - 1], columns.c[index]);
  const volume = columns.v[index];
  return (
    <View testID="candle-readout" style={styles.readout}>
      <Label variant="caption" tone="softInk" figures numberOfLines={1}>
        <Label variant="caption" strong>
          {loaded ? formatCandleDate(columns.t[index], timeframe) : t('common.loading')}
        </Label>
        {!Number.isNaN(move) && (
          <Label variant="caption" tone={toneOfMove(move)}>{`  ${formatMove(move)}`}</Label>
        )}
        {volume > 0 && `  ${t('frame.figure.v')} ${formatVolume(volume)}`}
      </Label>
      <View style={styles.prices}>
        {PRICES.map((name) => (
          <Label
            key={name}
            variant="caption"
            tone="softInk"
            figures
            numberOfLines={1}
            style={{ width: priceWidth }}
          >
            {`${t(`frame.figure.${name}`)} `}
            <Label variant="caption">{loaded ? formatPrice(columns[name][index]) : '–'}</Label>
          </Label>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { paddingLeft: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.hair },
  prices: { flexDirection: 'row', flexWrap: 'wrap' },
});
