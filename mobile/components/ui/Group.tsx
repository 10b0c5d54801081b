import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { Label } from './Label';

/** A part of a page under a small heading. */
export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <Label role="heading" aria-level={2} variant="caption" tone="mutedText" strong style={styles.title}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  title: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
