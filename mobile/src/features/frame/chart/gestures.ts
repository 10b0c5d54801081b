import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo } from 'react';
import { Gesture, PointerType, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, withDecay, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  distanceMoved,
  panLimits,
  panTo,
  partAt,
  shiftPart,
  travelRoom,
  within,
  xToPosition,
  zoomTo,
  type Framed,
  type Viewport,
  type WindowPart,
} from './geometry';
import { revealWindow, setFramed, showView, viewOf, type Chart } from './useChart';

const LONG_PRESS_MS = 350;
const BACK_SWIPE_WIDTH = 20;
/** Points a second that the chart scrolls for each point that a drag has gone past the edge. */
const EDGE_SCROLL_GAIN = 10;
const DEEPEST_EDGE_PUSH = 80;

/** One finger's stay on the plot, and the chart as it found it. */
interface Touch {
  does: WindowPart | 'pan' | 'inspect';
  x: number;
  view: Viewport;
  framed: Framed;
  /** How far it has gone since, in points. */
  travel: number;
  atLimit: boolean;
}

function tick(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

/** Puts the dragged part under the finger. Returns how far past the plot's edge the finger still pulls. */
function followFinger(chart: Chart, touch: SharedValue<Touch | null>): number {
  'worklet';
  const now = touch.get();
  if (now === null || now.does === 'pan' || now.does === 'inspect') return 0;
  const room = travelRoom(now.view, now.framed, now.does);
  const travel = within(now.travel, room[0], room[1]);
  const wanted = Math.round(travel / now.view.pitch + chart.right.get() - now.view.right);
  const framed = shiftPart(now.framed, now.does, wanted, chart.count);
  const refused = wanted - distanceMoved(now.framed, framed, now.does);
  const atLimit = refused !== 0;
  setFramed(chart, framed);
  if (atLimit !== now.atLimit) touch.set({ ...now, atLimit });
  if (atLimit && !now.atLimit) scheduleOnRN(tick);
  const pull = now.travel - travel;
  return pull * refused > 0 ? 0 : within(pull, -DEEPEST_EDGE_PUSH, DEEPEST_EDGE_PUSH);
}

/** Runs each frame of a drag, because a finger that rests at the edge sends no events. */
function scrollAtEdge(chart: Chart, touch: SharedValue<Touch | null>): void {
  'worklet';
  const began = touch.get()?.view;
  let before = 0;
  const step = (time: number): void => {
    if (touch.get()?.view !== began) return;
    const pull = followFinger(chart, touch);
    if (pull !== 0 && before > 0) {
      const view = viewOf(chart);
      const points = (pull * EDGE_SCROLL_GAIN * Math.min(50, time - before)) / 1000;
      showView(chart, panTo(view, view.right + points / view.pitch, chart.count));
      followFinger(chart, touch);
    }
    before = time;
    requestAnimationFrame(step);
  };
  requestAnimationFrame(step);
}

function dragGesture(chart: Chart, touch: SharedValue<Touch | null>, plotHeight: number): ComposedGesture {
  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .minDistance(3)
    .maxPointers(1)
    .hitSlop({ left: -BACK_SWIPE_WIDTH })
    .onBegin(({ x, y }) => {
      cancelAnimation(chart.right);
      cancelAnimation(chart.pitch);
      const view = viewOf(chart);
      const framed = chart.framed.get();
      const does = (y <= plotHeight ? partAt(view, framed, x) : null) ?? 'pan';
      touch.set({ does, x, view, framed, travel: 0, atLimit: false });
    })
    .onStart(({ x }) => {
      const now = touch.get();
      if (now === null || now.does === 'inspect') return;
      chart.crosshair.set(null);
      // The newest window cannot go right, so a swipe that way asks for older candles.
      if (now.does === 'whole' && x > now.x && now.framed.end === chart.count - 1) {
        touch.set({ ...now, does: 'pan' });
      } else if (now.does !== 'pan') {
        chart.held.set(true);
        scrollAtEdge(chart, touch);
      }
    })
    .onUpdate(({ x, y }) => {
      const now = touch.get();
      if (now === null) return;
      const travel = x - now.x;
      if (now.does === 'inspect') chart.crosshair.set({ x, y });
      else if (now.does === 'pan')
        showView(chart, panTo(now.view, now.view.right - travel / now.view.pitch, chart.count));
      else {
        touch.set({ ...now, travel });
        followFinger(chart, touch);
      }
    })
    .onEnd(({ velocityX }, finished) => {
      const now = touch.get();
      if (now === null || !finished) return;
      if (now.does === 'pan') {
        const { pitch } = now.view;
        const clamp = panLimits(now.view, chart.count);
        chart.right.set(withDecay({ velocity: -velocityX, velocityFactor: 1 / pitch, clamp }));
      } else if (chart.right.get() !== now.view.right) revealWindow(chart);
    })
    .onFinalize(() => {
      if (touch.get()?.does === 'inspect') chart.crosshair.set(null);
      touch.set(null);
      chart.held.set(false);
    });

  // A mouse has hovering for this, and a finger that pauses on a handle still means to drag it.
  const hold = Gesture.LongPress()
    .withTestId('chart-hold')
    .minDuration(LONG_PRESS_MS)
    .maxDistance(3)
    .onStart(({ x, y, pointerType }) => {
      const now = touch.get();
      if (now === null || pointerType === PointerType.MOUSE || chart.held.get()) return;
      if (now.does === 'start' || now.does === 'end') return;
      touch.set({ ...now, does: 'inspect' });
      chart.crosshair.set({ x, y });
      scheduleOnRN(tick);
    });

  return Gesture.Simultaneous(drag, hold);
}

/** Dragging, panning, pinching and the crosshair. Below `plotHeight` lies the date axis, which only pans. */
export function useChartGestures(chart: Chart, plotHeight: number): ComposedGesture {
  const touch = useSharedValue<Touch | null>(null);
  const pinched = useSharedValue({ pitch: 1, position: 0 });
  return useMemo(() => {
    const pinch = Gesture.Pinch()
      .withTestId('chart-pinch')
      .onStart(({ focalX, scale }) => {
        const view = viewOf(chart);
        touch.set(null);
        chart.held.set(false);
        chart.crosshair.set(null);
        pinched.set({ pitch: view.pitch / scale, position: xToPosition(view, focalX) });
      })
      .onUpdate(({ focalX, scale, numberOfPointers }) => {
        // As one finger lifts, the focus leaps to the other.
        if (numberOfPointers === 1) return;
        const { pitch, position } = pinched.get();
        showView(chart, zoomTo(viewOf(chart), pitch * scale, position, focalX, chart.count));
      });

    const hover = Gesture.Hover()
      .onUpdate(({ x, y, pointerType }) => {
        if (pointerType !== PointerType.TOUCH && touch.get() === null) chart.crosshair.set({ x, y });
      })
      .onFinalize(() => {
        if (touch.get() === null) chart.crosshair.set(null);
      });

    return Gesture.Simultaneous(dragGesture(chart, touch, plotHeight), pinch, hover);
  }, [chart, touch, pinched, plotHeight]);
}
