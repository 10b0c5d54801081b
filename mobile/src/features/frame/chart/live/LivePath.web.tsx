import { useRef, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import type { LivePathProps } from './props';

/** Animated props would have the browser parse the path twice a frame, and set its paint again too. */
export function LivePath<Part extends string>({ paths, part, ...paint }: LivePathProps<Part>): ReactElement {
  const ref = useRef<SVGPathElement>(null);
  useAnimatedReaction(
    () => paths.get()[part],
    (d, before) => {
      if (d !== before) ref.current?.setAttribute('d', d);
    },
  );
  return <path ref={ref} {...paint} />;
}
