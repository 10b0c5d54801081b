import { useCallback, type RefObject } from 'react';
import type { View } from 'react-native';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useClaimedSwipes } from '@/hooks/useClaimedSwipes';
import type { Chart } from './useChart';

/** How far a finger goes, in points, before it counts as a drag or as a scroll of the page. */
const SLOP = { drag: 4, scroll: 8 };

/**
 * Returns a maker of pans that leave a swipe up or down to the page around `surface`, unless a finger is already
 * reading with the `crosshair`. Give their detector `touchAction="pan-y"`.
 */
export function useSidewaysPan(surface: RefObject<View | null>, { crosshair }: Chart): () => PanGesture {
  const start = useSharedValue({ x: 0, y: 0 });
  const claimed = useSharedValue(false);
  useClaimedSwipes(surface, claimed);
  return useCallback(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .manualActivation(true)
        .onTouchesDown(({ changedTouches, numberOfTouches }) => {
          start.set({ x: changedTouches[0].absoluteX, y: changedTouches[0].absoluteY });
          claimed.set(numberOfTouches > 1);
        })
        .onTouchesMove(({ changedTouches, pointerType }, gesture) => {
          if (claimed.get()) return;
          const across = Math.abs(changedTouches[0].absoluteX - start.get().x);
          // A mouse does not scroll by dragging.
          const down =
            pointerType === PointerType.MOUSE ? 0 : Math.abs(changedTouches[0].absoluteY - start.get().y);
          if (across >= Math.max(SLOP.drag, down) || (down > 0 && crosshair.get())) {
            claimed.set(true);
            gesture.activate();
          } else if (down >= SLOP.scroll) gesture.fail();
        }),
    [start, claimed, crosshair],
  );
}
