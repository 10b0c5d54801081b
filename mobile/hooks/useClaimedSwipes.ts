import { useEffect, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/** Left to itself, Chromium takes a quick swipe for a fling, and spends the next tap on stopping it. */
export function useClaimedSwipes(surface: RefObject<View | null>): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = surface.current as unknown as HTMLElement;
    const claim = (event: TouchEvent): void => {
      if (event.cancelable) event.preventDefault();
      event.stopPropagation();
    };
    element.addEventListener('touchmove', claim, { passive: false });
    return () => element.removeEventListener('touchmove', claim);
  }, [surface]);
}
