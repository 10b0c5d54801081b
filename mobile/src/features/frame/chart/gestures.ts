import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo, type RefObject } from 'react';
import type { View } from 'react-native';
import { Gesture, PointerType, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { cancelAnimation, clamp, useSharedValue, withDecay, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CROSSHAIR_HOLD_MS } from '@/components/charts/Crosshair';
import { releaseWindow, revealWindow, setFramed, showView } from './actions';
import {
  distanceMoved,
  panLimits,
  panTo,
  partAt,
  shiftPart,
  travelRoom,
  xToPosition,
  zoomTo,
  type CandleRange,
  type Viewport,
  type WindowPart,
} from './geometry';
import { viewOf, type Chart } from './useChart';
import { useSidewaysPan } from './useSidewaysPan';

const BACK_SWIPE_WIDTH = 20;
/** Points a second that the chart scrolls for each point that a drag has gone past the edge. */
const EDGE_SCROLL_GAIN = 10;
const DEEPEST_EDGE_PUSH = 80;

/** One finger's stay on the plot, and the chart as it found it. */
interface TouchState {
  does: WindowPart | 'pan' | 'inspect';
  x: number;
  view: Viewport;
  framed: CandleRange;
  /** How far it has gone since, in points. */
  travel: number;
  atLimit: boolean;
}

function hapticTick(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

/** Puts the dragged part under the finger. Returns how far past the plot's edge the finger still pulls. */
function followFinger(chart: Chart, touch: SharedValue<TouchState | null>): number {
  'worklet';
  const now = touch.get();
  if (now === null || now.does === 'pan' || now.does === 'inspect') return 0;
  const room = travelRoom(now.view, now.framed, now.does);
  const travel = clamp(now.travel, room[0], room[1]);
  const wanted = Math.round(travel / now.view.barSpacing + chart.right.get() - now.view.right);
  const framed = shiftPart(now.framed, now.does, wanted, chart.count);
  const refused = wanted - distanceMoved(now.framed, framed, now.does);
  const atLimit = refused !== 0;
  setFramed(chart, framed);
  if (atLimit !== now.atLimit) touch.set({ ...now, atLimit });
  if (atLimit && !now.atLimit) scheduleOnRN(hapticTick);
  const pull = now.travel - travel;
  return pull * refused > 0 ? 0 : clamp(pull, -DEEPEST_EDGE_PUSH, DEEPEST_EDGE_PUSH);
}

/** Runs each frame of a drag, because a finger that rests at the edge sends no events. */
function scrollAtEdge(chart: Chart, touch: SharedValue<TouchState | null>): void {
  'worklet';
  const began = touch.get()?.view;
  let before = 0;
  const step = (time: number): void => {
    if (touch.get()?.view !== began) return;
    const pull = followFinger(chart, touch);
    if (pull !== 0 && before > 0) {
      const view = viewOf(chart);
      const points = (pull * EDGE_SCROLL_GAIN * Math.min(50, time - before)) / 1000;
      showView(chart, panTo(view, view.right + points / view.barSpacing, chart.count));
      followFinger(chart, touch);
    }
    before = time;
    requestAnimationFrame(step);
  };
  requestAnimationFrame(step);
}

function inspectIfHeldStill(chart: Chart, touch: SharedValue<TouchState | null>, y: number): void {
  'worklet';
  const began = touch.get();
  setTimeout(() => {
    // Any drag, scroll or lift has replaced it.
    if (began === null || touch.get() !== began) return;
    touch.set({ ...began, does: 'inspect' });
    chart.crosshair.set({ x: began.x, y });
    scheduleOnRN(hapticTick);
  }, CROSSHAIR_HOLD_MS);
}

function dragGesture(
  pan: PanGesture,
  chart: Chart,
  touch: SharedValue<TouchState | null>,
  plotHeight: number,
): PanGesture {
  return pan
    .withTestId('chart-drag')
    .hitSlop({ left: -BACK_SWIPE_WIDTH })
    .onBegin(({ x, y, pointerType }) => {
      'worklet';
      cancelAnimation(chart.right);
      cancelAnimation(chart.barSpacing);
      const view = viewOf(chart);
      const framed = chart.framed.get();
      const does = (y <= plotHeight ? partAt(view, framed, x) : null) ?? 'pan';
      touch.set({ does, x, view, framed, travel: 0, atLimit: false });
      // A mouse has hovering for this, and a finger that pauses on a handle still means to drag it.
      if (pointerType !== PointerType.MOUSE && does !== 'start' && does !== 'end')
        inspectIfHeldStill(chart, touch, y);
    })
    .onStart(({ x }) => {
      'worklet';
      const now = touch.get();
      if (now === null || now.does === 'inspect') return;
      // The newest window cannot go right, so a swipe that way asks for older candles.
      const pans = now.does === 'whole' && x > now.x && now.framed.end === chart.count - 1;
      const does = pans ? 'pan' : now.does;
      touch.set({ ...now, does, travel: x - now.x });
      if (does === 'pan') return;
      chart.held.set(true);
      scrollAtEdge(chart, touch);
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      const now = touch.get();
      if (now === null) return;
      const travel = x - now.x;
      if (now.does === 'inspect') chart.crosshair.set({ x, y });
      else if (now.does === 'pan')
        showView(chart, panTo(now.view, now.view.right - travel / now.view.barSpacing, chart.count));
      else {
        touch.set({ ...now, travel });
        followFinger(chart, touch);
      }
    })
    .onEnd(({ velocityX }, finished) => {
      'worklet';
      const now = touch.get();
      if (now === null || !finished) return;
      if (now.does === 'pan') {
        const { barSpacing } = now.view;
        const limits = panLimits(now.view, chart.count);
        chart.right.set(withDecay({ velocity: -velocityX, velocityFactor: 1 / barSpacing, clamp: limits }));
      } else if (chart.right.get() !== now.view.right) revealWindow(chart);
    })
    .onFinalize(() => {
      'worklet';
      if (touch.get()?.does === 'inspect') chart.crosshair.set(null);
      touch.set(null);
      releaseWindow(chart);
    });
}

/** Dragging, panning, pinching and the crosshair. Below `plotHeight` lies the date axis, which only pans. */
export function useChartGestures(
  chart: Chart,
  surface: RefObject<View | null>,
  plotHeight: number,
): ComposedGesture {
  const touch = useSharedValue<TouchState | null>(null);
  const sidewaysPan = useSidewaysPan(surface, chart);
  const pinched = useSharedValue({ barSpacing: 1, position: 0 });
  return useMemo(() => {
    const pinch = Gesture.Pinch()
      .withTestId('chart-pinch')
      .onStart(({ focalX, scale }) => {
        const view = viewOf(chart);
        touch.set(null);
        releaseWindow(chart);
        chart.crosshair.set(null);
        pinched.set({ barSpacing: view.barSpacing / scale, position: xToPosition(view, focalX) });
      })
      .onUpdate(({ focalX, scale, numberOfPointers }) => {
        // As one finger lifts, the focus leaps to the other.
        if (numberOfPointers === 1) return;
        const { barSpacing, position } = pinched.get();
        showView(chart, zoomTo(viewOf(chart), barSpacing * scale, position, focalX, chart.count));
      });

    // In a browser each measures the plot in turn, which would lay it out again after the drag had moved it.
    return Gesture.Simultaneous(pinch, dragGesture(sidewaysPan(), chart, touch, plotHeight));
  }, [sidewaysPan, chart, touch, pinched, plotHeight]);
}
