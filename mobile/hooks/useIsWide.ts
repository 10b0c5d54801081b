import { useWindowDimensions } from 'react-native';
import { SIZE } from '@/constants/tokens';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIZE.wideFrom;
}
