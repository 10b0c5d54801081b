import { useEffect, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/**
 * Keeps a browser from taking a swipe for itself: always, or only while `active` holds. Otherwise it scrolls
 * the page, or takes the swipe for a fling and spends the next tap on stopping it.
 */
export function useClaimedSwipes(surface: RefObject<View | null>, active?: { get(): boolean }): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = surface.current as unknown as HTMLElement;
    const claim = (event: TouchEvent): void => {
      if (active && !active.get()) return;
      if (event.cancelable) event.preventDefault();
      event.stopPropagation();
    };
    element.addEventListener('touchmove', claim, { passive: false });
    return () => element.removeEventListener('touchmove', claim);
  }, [surface, active]);
}
