import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackRoutes } from '@/constants/routes';
import { FrameView, useFrameParams, useWindowAddress } from '@/src/features/frame';
import { useAccess } from '@/src/features/premium';

export function FrameScreen({ route }: NativeStackScreenProps<StackRoutes, 'Frame'>): ReactElement {
  const { timeframes } = useAccess();
  const { symbolId, timeframe, horizon, ...placement } = useFrameParams(route.params);
  return (
    <FrameView
      symbolId={symbolId}
      timeframe={timeframes.includes(timeframe) ? timeframe : '1d'}
      horizon={horizon}
      address={useWindowAddress(placement)}
    />
  );
}
