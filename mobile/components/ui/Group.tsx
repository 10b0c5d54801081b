import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { Label } from './Label';

interface GroupProps {
  title: string;
  /** An icon button at the heading's right end. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A part of a page under a small heading. */
export function Group({ title, aside, children }: GroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <Label role="heading" aria-level={2} variant="caption" tone="mutedText" strong style={styles.title}>
          {title}
        </Label>
        <View style={styles.aside}>{aside}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  heading: { flexDirection: 'row', alignItems: 'center' },
  aside: { marginVertical: -SPACE.sm },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.8 },
});
