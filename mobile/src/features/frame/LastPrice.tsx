import { percentChange, type Candle } from '@echoes/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { toneOfMove } from '@/constants/palette';
import { SPACE } from '@/constants/tokens';
import { formatMove, formatPrice } from '@/lib/format';

export function LastPrice({ candles }: { candles: readonly Candle[] }): ReactElement {
  const last = candles[candles.length - 1];
  const move = percentChange(candles.at(-2)?.c ?? last.o, last.c);
  return (
    <View style={styles.price}>
      <Label variant="heading" figures>
        {formatPrice(last.c)}
      </Label>
      <Label variant="caption" tone={toneOfMove(move)} figures>
        {formatMove(move)}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({ price: { alignItems: 'flex-end', paddingHorizontal: SPACE.sm } });
