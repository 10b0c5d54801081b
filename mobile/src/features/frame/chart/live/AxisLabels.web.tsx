import { useRef, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { Label } from '@/components/ui/Label';
import { usePalette } from '@/hooks/usePalette';
import { markBox } from './markBox';
import { MOST_AXIS_GAPS, type AxisLabelsProps, type AxisMark } from './props';
import { writeWording } from './writeWording';

/** A fixed pool of labels. Each keeps its mark for as long as that shows, so a pan moves text and seldom sets it. */
export function AxisLabels({ marks, word, along, size }: AxisLabelsProps): ReactElement[] {
  const palette = usePalette();
  const pool = useRef<(HTMLElement | null)[]>([]).current;
  const held: (AxisMark | undefined)[] = [];
  const show = (now: AxisMark[]): void => {
    const unplaced = new Map(now.map((mark) => [mark.value, mark]));
    const staying = pool.map((_, slot) => held[slot] && unplaced.get(held[slot].value));
    for (const mark of staying) if (mark) unplaced.delete(mark.value);
    const arriving = unplaced.values();
    pool.forEach((element, slot) => {
      const [before, mark] = [held[slot], staying[slot] ?? arriving.next().value];
      held[slot] = mark;
      if (!element) return;
      if (!mark) return writeWording(element, { text: '' }, palette);
      if (mark.value !== before?.value || mark.form !== before.form)
        writeWording(element, word(mark.value, mark.form), palette);
      if (mark.at !== before?.at) element.style.transform = `translate${along.toUpperCase()}(${mark.at}px)`;
    });
  };
  useAnimatedReaction(
    () => marks.get(),
    (now) => show(now),
  );
  return Array.from({ length: MOST_AXIS_GAPS + 1 }, (_, slot) => (
    <Label
      key={slot}
      variant="caption"
      figures
      style={markBox(along, size)}
      {...{ ref: (element: HTMLElement | null) => void (pool[slot] = element) }}
    />
  ));
}
