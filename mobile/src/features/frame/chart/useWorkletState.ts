import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Brings what the worklet `read` returns into React. The caller renders again only when that changes, so
 * keep both small. A reading of undefined keeps the last one, and is the value until there has been one.
 */
export function useWorkletState<Value>(read: () => Value | undefined): Value | undefined {
  const [value, setValue] = useState<Value>();
  const sent = useSharedValue('');
  useAnimatedReaction(read, (now) => {
    if (now === undefined) return;
    const json = JSON.stringify(now);
    if (json === sent.get()) return;
    sent.set(json);
    scheduleOnRN(setValue, now);
  });
  return value;
}
