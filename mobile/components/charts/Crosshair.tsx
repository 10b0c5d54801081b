import { useEffect, useMemo, useRef, type ReactElement, type RefObject } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useClaimedSwipes } from '@/hooks/useClaimedSwipes';
import { themedStyles } from '@/hooks/usePalette';

/** How long a finger rests on a chart before it reads candles. */
export const CROSSHAIR_HOLD_MS = 350;

/** A mouse's place over `surface`, or null when it leaves or presses. */
export function useMouseHover(
  surface: RefObject<View | null>,
  pointer: SharedValue<{ x: number; y: number } | null>,
): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = surface.current as unknown as HTMLElement;
    const follow = (event: PointerEvent): void => {
      if (event.pointerType === 'touch') return;
      if (event.type !== 'pointermove' || event.buttons !== 0) return pointer.set(null);
      const { left, top } = element.getBoundingClientRect();
      pointer.set({ x: event.clientX - left, y: event.clientY - top });
    };
    const listening = new AbortController();
    element.addEventListener('pointermove', follow, { signal: listening.signal });
    element.addEventListener('pointerleave', follow, { signal: listening.signal });
    return () => listening.abort();
  }, [surface, pointer]);
}

/** The crosshair's vertical line, as tall as its parent. It is hidden while `x` is null. */
export function CrosshairLine({ x }: { x: DerivedValue<number | null> }): ReactElement {
  const place = useAnimatedStyle(() => ({
    opacity: x.get() === null ? 0 : 1,
    transform: [{ translateX: x.get() ?? 0 }],
  }));
  return <Animated.View style={[useStyles().line, place]} />;
}

interface CrosshairAreaProps extends ViewProps {
  /** Candle `i` of `count` is centred on `origin + (i + 0.5) * barSpacing`. */
  origin: number;
  barSpacing: number;
  count: number;
  /** Gets the candle under the pointer when that changes, and null when the pointer goes. */
  onChange: (index: number | null) => void;
}

/** A crosshair over its children, for a held finger or a mouse. Swipes and scrolling pass through. */
export function CrosshairArea(props: CrosshairAreaProps): ReactElement {
  const { origin, barSpacing, count, onChange, children, ...view } = props;
  const surface = useRef<View>(null);
  const pointer = useSharedValue<{ x: number; y: number } | null>(null);
  const index = useDerivedValue(() => {
    const at = pointer.get();
    return at && clamp(Math.floor((at.x - origin) / barSpacing), 0, count - 1);
  });
  const lineX = useDerivedValue(() => {
    const at = index.get();
    return at === null ? null : Math.floor(origin + (at + 0.5) * barSpacing);
  });
  const active = useDerivedValue(() => pointer.get() !== null);
  useAnimatedReaction(
    () => index.get(),
    (now, before) => {
      if (now !== before) scheduleOnRN(onChange, now);
    },
  );
  useMouseHover(surface, pointer);
  useClaimedSwipes(surface, active);
  const hold = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('crosshair-hold')
        .activateAfterLongPress(CROSSHAIR_HOLD_MS)
        .onStart(({ x, y }) => pointer.set({ x, y }))
        .onUpdate(({ x, y }) => pointer.set({ x, y }))
        .onFinalize(() => pointer.set(null)),
    [pointer],
  );
  return (
    <GestureDetector gesture={hold} touchAction="manipulation">
      <View {...view} ref={surface} collapsable={false}>
        {children}
        <CrosshairLine x={lineX} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    line: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: 1,
      backgroundColor: palette.mutedText,
      pointerEvents: 'none',
    },
  }),
);
