import { useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE } from '@/constants/browserTextScale';

/** How much larger than standard a Label is drawn, for layouts that must make room for it. */
export function useTextScale(): number {
  return Math.min(2, useWindowDimensions().fontScale) * BROWSER_TEXT_SCALE;
}
