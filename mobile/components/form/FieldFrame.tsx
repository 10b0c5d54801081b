import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';

interface FieldFrameProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A form's control, with its label above and its error below. */
export function FieldFrame({ label, error, children }: FieldFrameProps): ReactElement {
  return (
    <View style={styles.field}>
      <Label variant="caption" tone="mutedText" strong>
        {label}
      </Label>
      {children}
      {error !== undefined && (
        <Label role="alert" variant="caption" tone="fallingText">
          {error}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
