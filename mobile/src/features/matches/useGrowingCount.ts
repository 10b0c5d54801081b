import { startTransition, useEffect, useState } from 'react';

const ROWS_PER_STEP = 6;
/** Long enough for the last step to have been painted. */
const STEP_PAUSE_MS = 40;

/** How many rows to render: `first`, then more in steps up to `total`. It starts over once emptied. */
export function useGrowingCount(total: number, first: number): number {
  const [count, setCount] = useState(first);
  if (total === 0 && count > first) setCount(first);
  useEffect(() => {
    if (count >= total) return;
    const timer = setTimeout(() => startTransition(() => setCount(count + ROWS_PER_STEP)), STEP_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count, total]);
  return count;
}
