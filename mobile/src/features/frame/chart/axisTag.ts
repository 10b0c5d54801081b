// The look of a price or date that stands out on its axis.
import type { Timeframe } from '@echoes/core';
import { clamp } from 'react-native-reanimated';
import type { LabelProps } from '@/components/ui/Label';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { isIntraday } from '@/lib/format';

export const TAG_TEXT: LabelProps = {
  variant: 'caption',
  tone: 'page',
  strong: true,
  figures: true,
  numberOfLines: 1,
};

export function dateTagWidth(timeframe: Timeframe, lineHeight: number): number {
  return lineHeight * (isIntraday(timeframe) ? 8.2 : 5.8);
}

/** Centred on `x` where it fits. On the right, it may run a little way under the price axis. */
export function dateTagLeft(x: number, tagWidth: number, plotWidth: number): number {
  'worklet';
  return clamp(x - tagWidth / 2, 0, plotWidth - 0.7 * tagWidth);
}

export const useTagStyle = themedStyles((palette) => ({
  paddingHorizontal: SPACE.xs,
  borderRadius: RADIUS.small / 2,
  backgroundColor: palette.mainText,
}));
