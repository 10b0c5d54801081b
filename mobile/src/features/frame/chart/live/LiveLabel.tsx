import type { ReactElement } from 'react';
import { Label } from '@/components/ui/Label';
import type { LiveLabelProps } from './props';
import { useMirror } from './useMirror';

export function LiveLabel<Value>({ read, word, ...label }: LiveLabelProps<Value>): ReactElement {
  const value = useMirror(read);
  const { text = '', tone = label.tone } = value === undefined ? {} : word(value);
  return (
    <Label {...label} tone={tone}>
      {text}
    </Label>
  );
}
