// What a browser adds and needs: mouse, keys and CSS. Phones need none of it; see browser.web.ts.
import type { RefObject } from 'react';
import type { View, ViewProps, ViewStyle } from 'react-native';
import type { Chart } from './useChart';

export const BROWSER_STYLES: Record<'plot' | 'window' | 'handle' | 'moving' | 'sealed', ViewStyle> = {
  plot: {},
  window: {},
  handle: {},
  moving: {},
  sealed: {},
};

export const useMouse: (plot: RefObject<View | null>, chart: Chart) => void = () => {};

export const arrowKeys: (onStep: (steps: number) => void) => ViewProps = () => ({});
