import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that calls the newest `onPress`. It spares Paper's buttons, which are slow to render, a render. */
export function useStablePress(onPress: () => void): () => void {
  const newest = useRef(onPress);
  useLayoutEffect(() => {
    newest.current = onPress;
  });
  return useCallback(() => newest.current(), []);
}
