import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Brings what the worklet `read` returns into React, for text. The caller renders again only when that
 * changes, so keep both small. It is undefined until the UI thread has answered.
 */
export function useMirror<Value>(read: () => Value): Value | undefined {
  const [value, setValue] = useState<Value>();
  useAnimatedReaction(read, (now, before) => {
    if (JSON.stringify(now) !== JSON.stringify(before)) scheduleOnRN(setValue, now);
  });
  return value;
}
