import { useRef, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { Label } from '@/components/ui/Label';
import { usePalette } from '@/hooks/usePalette';
import type { LiveLabelProps } from './props';
import { writeWording } from './writeWording';

export function LiveLabel<Value>({ read, word, ...label }: LiveLabelProps<Value>): ReactElement {
  const palette = usePalette();
  const ref = useRef<HTMLElement>(null);
  let shown = '';
  const show = (value: Value): void => {
    const json = JSON.stringify(value);
    if (json !== shown && ref.current) writeWording(ref.current, word(value), palette);
    shown = json;
  };
  useAnimatedReaction(read, (value) => show(value));
  return <Label {...label} {...{ ref }} />;
}
