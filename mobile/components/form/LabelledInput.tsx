import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Label } from '@/components/ui/Label';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/hooks/usePalette';

interface LabelledInputProps extends TextInputProps {
  label: string;
  error?: string;
}

export function LabelledInput({ label, error, ...input }: LabelledInputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <Label variant="caption" tone="softInk" strong>
        {label}
      </Label>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.softInk}
        {...input}
        style={[styles.input, error !== undefined && styles.invalid]}
      />
      {error !== undefined && (
        <Label role="alert" variant="caption" tone="fallingInk">
          {error}
        </Label>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    field: { gap: SPACE.xs },
    input: {
      ...TYPE.body,
      minHeight: SIZE.button,
      paddingHorizontal: SPACE.md,
      color: palette.ink,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: palette.well,
      backgroundColor: palette.card,
    },
    invalid: { borderColor: palette.fallingInk },
  }),
);
