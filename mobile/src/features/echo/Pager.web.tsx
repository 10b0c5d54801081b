import {
  useEffect,
  useLayoutEffect,
  useRef,
  useTransition,
  type CSSProperties,
  type KeyboardEvent,
  type ReactElement,
  type RefObject,
} from 'react';
import { clamp, useReducedMotion } from 'react-native-reanimated';
import type { PagerProps } from './Pager';

const ARROW_STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

const STRIP: CSSProperties = {
  display: 'flex',
  overflowX: 'auto',
  overflowY: 'hidden',
  overscrollBehaviorX: 'contain',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
  outlineOffset: -2,
  cursor: 'grab',
  userSelect: 'none',
};
const PAGE: CSSProperties = {
  flex: '0 0 100%',
  contain: 'strict',
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};

/** react-native-pager-view has no web version. Scroll snapping swipes off the main thread, as it does. */
export function Pager(props: PagerProps): ReactElement {
  const { count, index, width, height, label, onChange, renderPage } = props;
  const strip = useRef<HTMLDivElement>(null);
  const shown = useRef({ index: -1, width });
  const [turning, startTransition] = useTransition();

  useLayoutEffect(() => {
    // On a slow device `index` can lag a whole swipe behind, and scrolling to it would undo that swipe.
    if (turning || (shown.current.index === index && shown.current.width === width)) return;
    shown.current = { index, width };
    strip.current?.scrollTo({ left: index * width });
  }, [index, width, turning]);

  useMouseSwipe(strip);

  const follow = ({ scrollLeft, clientWidth }: HTMLDivElement): void => {
    // A screen that another one covers has no width.
    if (clientWidth === 0) return;
    const page = Math.max(0, Math.min(count - 1, Math.round(scrollLeft / width)));
    if (page === shown.current.index) return;
    shown.current.index = page;
    // Rendered in slices between the frames of the swipe.
    startTransition(() => onChange(page));
  };
  const step = (event: KeyboardEvent): void => {
    const by = ARROW_STEPS[event.key];
    if (by === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    if (index + by >= 0 && index + by < count) onChange(index + by);
  };

  return (
    <div
      ref={strip}
      role="group"
      aria-label={label}
      tabIndex={0}
      style={{ ...STRIP, width, height }}
      onScroll={({ currentTarget }) => follow(currentTarget)}
      onKeyDown={step}
    >
      {Array.from({ length: count }, (_, page) => (
        <div key={page} aria-hidden={page !== index} style={PAGE}>
          {Math.abs(page - index) <= 1 && renderPage(page)}
        </div>
      ))}
    </div>
  );
}

/** A shorter drag, in points, lets the page fall back. */
const TURNING_DRAG = 40;

/** Lets a mouse drag a strip of snapping pages, which a browser scrolls only for fingers and wheels. */
function useMouseSwipe(strip: RefObject<HTMLElement | null>): void {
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
