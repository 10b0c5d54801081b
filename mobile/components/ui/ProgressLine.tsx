import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RADIUS } from '@/constants/tokens';

/** `done` runs from 0 to 1. */
export function ProgressLine({ label, done }: { label: string; done: number }): ReactElement {
  // On the web, Paper's bar fills its parent's height and gives no value of its own.
  return (
    <View>
      <ProgressBar
        aria-label={label}
        aria-valuenow={Math.round(done * 100)}
        progress={done}
        style={{ borderRadius: RADIUS.pill }}
      />
    </View>
  );
}
