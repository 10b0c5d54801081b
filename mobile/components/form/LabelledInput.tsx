import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { FieldFrame } from './FieldFrame';

interface LabelledInputProps extends TextInputProps {
  label: string;
  error?: string;
}

export function LabelledInput({ label, error, ...input }: LabelledInputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <FieldFrame label={label} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.softInk}
        {...input}
        style={[styles.input, error !== undefined && styles.invalid]}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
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
