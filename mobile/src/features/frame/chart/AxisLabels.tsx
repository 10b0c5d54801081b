import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { BROWSER_STYLES } from './browser';
import { useWorkletState } from './useWorkletState';

/** Marks lie at least this fraction of their axis apart, which bounds their number. */
export const MOST_AXIS_GAPS = 9;

/** `value` and `form` decide a label's text. */
interface Tick {
  value: number;
  form: number;
}

/** A tick in view, with its middle at `at`. */
interface TickMark extends Tick {
  at: number;
}

/** The tick that each label of the pool stands for. */
type Slots = (Tick | null)[];

const EMPTY_SLOTS: Slots = Array.from({ length: MOST_AXIS_GAPS + 1 }, () => null);

function sameTick(one: Tick | null, other: Tick | null): boolean {
  'worklet';
  return one?.value === other?.value && one?.form === other?.form;
}

/** A label keeps its tick until a new one needs the slot, so a pan moves text and seldom sets it. */
export function assignSlots(slots: Slots, ticks: Tick[]): Slots {
  'worklet';
  const arriving = ticks.filter((tick) => !slots.some((slot) => sameTick(slot, tick)));
  if (arriving.length === 0) return slots;
  return slots.map((slot) =>
    ticks.some((tick) => sameTick(slot, tick)) ? slot : (arriving.shift() ?? slot),
  );
}

interface AxisLabelsProps {
  marks: DerivedValue<TickMark[]>;
  along: 'x' | 'y';
  /** Places a label whose mark is at 0. */
  style: StyleProp<ViewStyle>;
  renderTick: (value: number, form: number) => ReactNode;
}

interface AxisLabelProps extends AxisLabelsProps {
  slots: DerivedValue<Slots>;
  slot: number;
}

/** React sets the text, a frame or two behind the UI thread, and says in `rendered` when it has. */
function TickText({
  slots,
  slot,
  renderTick,
  rendered,
}: AxisLabelProps & { rendered: SharedValue<Tick | null> }): ReactNode {
  const tick = useWorkletState(() => {
    'worklet';
    return slots.get()[slot] ?? undefined;
  });
  useLayoutEffect(() => rendered.set(tick ?? null), [rendered, tick]);
  return renderTick(tick?.value ?? 0, tick?.form ?? 0);
}

function AxisLabel(props: AxisLabelProps): ReactElement {
  const { marks, slots, slot, along, style } = props;
  const rendered = useSharedValue<Tick | null>(null);
  // A value of its own, so that a label that has not moved is not styled again.
  const position = useDerivedValue(() => {
    const tick = slots.get()[slot];
    if (!sameTick(tick, rendered.get())) return 'outdated';
    return marks.get().find((mark) => sameTick(mark, tick))?.at ?? 'hidden';
  });
  const place = useAnimatedStyle(() => {
    const at = position.get();
    // Old text stays as it was until the new has come, or the axis would flicker with each jump.
    if (at === 'outdated') return {};
    if (at === 'hidden') return { opacity: 0 };
    return { opacity: 1, transform: [along === 'x' ? { translateX: at } : { translateY: at }] };
  });
  return (
    <Animated.View style={[styles.label, style, place]}>
      <TickText {...props} rendered={rendered} />
    </Animated.View>
  );
}

/** A fixed pool of labels, because animated views that unmount during a gesture can freeze Android. */
export function AxisLabels(props: AxisLabelsProps): ReactElement[] {
  const { marks } = props;
  const last = useSharedValue(EMPTY_SLOTS);
  const slots = useDerivedValue(() => {
    const next = assignSlots(last.get(), marks.get().slice(0, EMPTY_SLOTS.length));
    last.set(next);
    return next;
  });
  return EMPTY_SLOTS.map((_, slot) => <AxisLabel key={slot} {...props} slots={slots} slot={slot} />);
}

const styles = StyleSheet.create({
  label: { position: 'absolute', opacity: 0, ...BROWSER_STYLES.contained },
});
