import { useState } from 'react';
import { lengthOf, type Framed } from './geometry';
import type { Chart } from './useChart';
import { useMirror } from './useMirror';

export interface RestingWindow extends Framed {
  startT: number;
  endT: number;
  length: number;
}

/** The window where it last came to rest, or null while its candles load. It stays put during a drag. */
export function useRestingWindow({ columns, framed, held }: Chart): {
  window: RestingWindow | null;
  moving: boolean;
} {
  const now = useMirror((): RestingWindow | 'moving' | 'loading' => {
    'worklet';
    if (held.get()) return 'moving';
    const { start, end } = framed.get();
    const { t } = columns.get();
    if (Number.isNaN(t[start] + t[end])) return 'loading';
    return { start, end, startT: t[start], endT: t[end], length: lengthOf({ start, end }) };
  });
  const [rested, setRested] = useState<RestingWindow | null>(null);
  const window = now === 'moving' ? rested : typeof now === 'object' ? now : null;
  if (window !== rested) setRested(window);
  return { window, moving: now === 'moving' };
}
