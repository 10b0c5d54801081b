import type { ReactElement } from 'react';
import { usePalette } from '@/hooks/usePalette';
import { FieldFrame } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

interface LabelledInputProps extends TextBoxProps {
  label: string;
  error?: string;
}

export function LabelledInput({ label, error, ...input }: LabelledInputProps): ReactElement {
  const { fallingText } = usePalette();
  return (
    <FieldFrame label={label} error={error}>
      <TextBox aria-label={label} {...input} style={error !== undefined && { borderColor: fallingText }} />
    </FieldFrame>
  );
}
