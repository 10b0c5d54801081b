import { lengthOf, type Framed } from './geometry';
import { useMirror } from './live/useMirror';
import type { Chart } from './useChart';

interface RestingWindow extends Framed {
  startT: number;
  endT: number;
  length: number;
}

/** The window where it last came to rest, or null while its candles load. It stays put during a drag. */
export function useRestingWindow({ columns, worded, held }: Chart): RestingWindow | null {
  const window = useMirror(() => {
    'worklet';
    if (held.get()) return undefined;
    const { start, end } = worded.get();
    const { t } = columns.get();
    if (Number.isNaN(t[start] + t[end])) return null;
    return { start, end, startT: t[start], endT: t[end], length: lengthOf({ start, end }) };
  });
  return window ?? null;
}
