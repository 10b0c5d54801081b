import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Label } from '@/components/ui/Label';
import { markBox } from './markBox';
import type { AxisLabelsProps, AxisMark } from './props';
import { useMirror } from './useMirror';

/** It finds its place by its own value, so a label that React is late to change is hidden and never wrong. */
const AxisLabel = memo(function AxisLabel(props: AxisLabelsProps & Omit<AxisMark, 'at'>): ReactElement {
  const { marks, word, along, size, value, form } = props;
  const { text, tone } = word(value, form);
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
  const shown = useMirror(() => {
    'worklet';
    return marks.get().map(({ value, form }) => ({ value, form }));
  });
  return (shown ?? []).map((mark) => <AxisLabel key={mark.value} {...props} {...mark} />);
}
