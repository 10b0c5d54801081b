import { memo, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import type { LabelText } from './LiveLabel';
import { useWorkletState } from './useWorkletState';

/** Marks lie at least this fraction of their axis apart, which bounds their number. */
export const MOST_AXIS_GAPS = 12;

/** A label on an axis. `value` and `form` decide its wording, and `at` is where its middle lies. */
interface TickMark {
  value: number;
  form: number;
  at: number;
}

interface AxisLabelsProps {
  marks: DerivedValue<TickMark[]>;
  format: (value: number, form: number) => LabelText;
  along: 'x' | 'y';
  /** The room that each label has along the axis. */
  size: number;
}

/** Centres a label on the start of its axis, from where it is moved to its mark. */
function markBox(along: AxisLabelsProps['along'], size: number): TextStyle {
  return along === 'x'
    ? { position: 'absolute', top: SPACE.xs, left: -size / 2, width: size, textAlign: 'center' }
    : { position: 'absolute', right: SPACE.sm, top: -size / 2 };
}

/** It finds its place by its own value, so a label that React is late to change is hidden and never wrong. */
const AxisLabel = memo(function AxisLabel(props: AxisLabelsProps & Omit<TickMark, 'at'>): ReactElement {
  const { marks, format, along, size, value, form } = props;
  const { text, tone } = format(value, form);
  const place = useAnimatedStyle(() => {
    const mark = marks.get().find((one) => one.value === value);
    const at = mark?.at ?? 0;
    return { opacity: mark ? 1 : 0, transform: [along === 'x' ? { translateX: at } : { translateY: at }] };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, place]}>
      <Label variant="caption" tone={tone} figures numberOfLines={1} style={markBox(along, size)}>
        {text}
      </Label>
    </Animated.View>
  );
});

export function AxisLabels(props: AxisLabelsProps): ReactElement[] {
  const { marks } = props;
  const shown = useWorkletState(() => {
    'worklet';
    return marks.get().map(({ value, form }) => ({ value, form }));
  });
  return (shown ?? []).map((mark) => <AxisLabel key={mark.value} {...props} {...mark} />);
}
