import { BROWSER_TEXT_SCALE } from '@/constants/browserTextScale';
import { TYPE } from '@/constants/tokens';
import { useTextScale } from '@/hooks/useTextScale';

/** A line's height as it is drawn, for boxes that must not grow and shrink with changing text. */
export function useLineHeight(variant: keyof typeof TYPE): number {
  return (TYPE[variant].lineHeight / BROWSER_TEXT_SCALE) * useTextScale();
}
