// What a browser adds to the chart: the mouse and some CSS.
import { useEffect, type RefObject } from 'react';
import { Platform, type View, type ViewStyle } from 'react-native';
import { showView } from './actions';
import { panTo, xToPosition, zoomTo } from './geometry';
import { viewOf, type Chart } from './useChart';

const css = (style: object): ViewStyle => (Platform.OS === 'web' ? style : {});

export const BROWSER_STYLES = {
  // Unlike `hidden`, `clip` is never scrolled by focusing a handle that is out of view.
  plot: css({ cursor: 'crosshair', overflow: 'clip' }),
  window: css({ cursor: 'grab' }),
  handle: css({ cursor: 'ew-resize' }),
  moving: css({ willChange: 'transform' }),
  contained: css({ contain: 'strict' }),
};

/** The wheel zooms about the pointer, and a sideways scroll pans. */
export function useMouseWheel(plot: RefObject<View | null>, chart: Chart): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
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
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [plot, chart]);
}
