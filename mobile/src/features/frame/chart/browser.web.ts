import { useEffect, type KeyboardEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import { panTo, xToPosition, zoomTo } from './geometry';
import { showView } from './moves';
import { viewOf, type Chart } from './useChart';

const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
};

export const BROWSER_STYLES = {
  // Unlike `hidden`, `clip` is never scrolled by focusing a handle that is out of view.
  plot: { cursor: 'crosshair', overflow: 'clip' },
  window: { cursor: 'grab' },
  handle: { cursor: 'ew-resize' },
  moving: { willChange: 'transform' },
  sealed: { contain: 'strict' },
};

/** Hovering shows the crosshair, the wheel zooms about the pointer, and a sideways scroll pans. */
export function useMouse(plot: RefObject<View | null>, chart: Chart): void {
  useEffect(() => {
    const element = plot.current as unknown as HTMLElement;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const view = viewOf(chart);
      if (Math.abs(event.deltaX) > Math.abs(event.deltaY))
        return showView(chart, panTo(view, view.right + event.deltaX / view.barSpacing, chart.count));
      const x = Math.min(view.width, event.clientX - element.getBoundingClientRect().left);
      // A trackpad's pinch arrives as small turns of the wheel with Ctrl held.
      const barSpacing = view.barSpacing * Math.exp(-event.deltaY / (event.ctrlKey ? 100 : 600));
      showView(chart, zoomTo(view, barSpacing, xToPosition(view, x), x, chart.count));
    };
    const onPointer = (event: PointerEvent): void => {
      if (event.pointerType === 'touch') return;
      const { left, top } = element.getBoundingClientRect();
      const hovers = event.type === 'pointermove' && event.buttons === 0;
      chart.crosshair.set(hovers ? { x: event.clientX - left, y: event.clientY - top } : null);
    };
    const listening = new AbortController();
    const { signal } = listening;
    element.addEventListener('wheel', onWheel, { passive: false, signal });
    element.addEventListener('pointermove', onPointer, { signal });
    element.addEventListener('pointerleave', onPointer, { signal });
    return () => listening.abort();
  }, [plot, chart]);
}

export function arrowKeys(onStep: (steps: number) => void): object {
  return {
    tabIndex: 0,
    onKeyDown(event: KeyboardEvent) {
      const steps = KEY_STEPS[event.key];
      if (steps === undefined || event.altKey || event.metaKey) return;
      event.preventDefault();
      onStep(steps);
    },
  };
}
