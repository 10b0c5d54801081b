import { useEffect, type RefObject } from 'react';
import { clamp, useReducedMotion } from 'react-native-reanimated';

/** A shorter drag, in points, lets the page fall back. */
const TURNING_DRAG = 40;

/** Lets a mouse drag a strip of snapping pages, which a browser scrolls only for fingers and wheels. */
export function useMouseSwipe(strip: RefObject<HTMLElement | null>): void {
  const behavior = useReducedMotion() ? 'instant' : 'smooth';
  useEffect(() => {
    const element = strip.current!;
    const snapping = element.style.scrollSnapType;
    let dragStart: { x: number; left: number } | null = null;
    const listening = new AbortController();
    const resumeSnapping = (): void => void (element.style.scrollSnapType = snapping);
    const on = <Type extends keyof HTMLElementEventMap>(
      type: Type,
      act: (event: HTMLElementEventMap[Type]) => void,
    ): void => element.addEventListener(type, act, { passive: true, signal: listening.signal });

    on('pointerdown', ({ pointerType, pointerId, button, clientX }) => {
      if (pointerType !== 'mouse' || button !== 0) return;
      dragStart = { x: clientX, left: element.scrollLeft };
      element.setPointerCapture(pointerId);
    });
    on('pointermove', ({ clientX }) => {
      if (!dragStart) return;
      // Snapping would undo each step of the drag, so it waits for the next finger or wheel.
      element.style.scrollSnapType = 'none';
      element.scrollLeft =
        dragStart.left + clamp(dragStart.x - clientX, -element.clientWidth, element.clientWidth);
    });
    on('lostpointercapture', () => {
      if (!dragStart) return;
      const { scrollLeft, clientWidth } = element;
      const dragged = scrollLeft - dragStart.left;
      const turn = Math.abs(dragged) < TURNING_DRAG ? 0 : Math.sign(dragged);
      element.scrollTo({ left: (Math.round(dragStart.left / clientWidth) + turn) * clientWidth, behavior });
      dragStart = null;
    });
    on('wheel', resumeSnapping);
    on('touchstart', resumeSnapping);
    return () => {
      listening.abort();
      resumeSnapping();
    };
  }, [strip, behavior]);
}
