import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { AxisLabels, MOST_AXIS_GAPS } from './AxisLabels';
import { Contained } from './LiveLabel';
import type { PlotProps } from './plotLayout';
import { timeTicks, timeTickText } from './timeTicks';

/** Ticks crowd each other out, so those in view are chosen with this many neighbours on each side in sight. */
const NEIGHBOURS = 4;
/** A pan chooses them anew once it has passed this many. */
const TICKS_PER_BLOCK = 4;

export function TimeAxis(props: PlotProps): ReactElement {
  const { chart, layout, timeframe, height, width, lineHeight } = props;
  const { columns, barSpacing } = chart;
  const size = Math.max(2.5 * lineHeight, width / MOST_AXIS_GAPS);
  // Whole numbers that seldom change, so that the ticks are not chosen anew each frame.
  const gap = useDerivedValue(() => Math.ceil(size / barSpacing.get()));
  const block = useDerivedValue(() => Math.floor(layout.get().from / gap.get() / TICKS_PER_BLOCK));
  const ticks = useDerivedValue(() => {
    const first = block.get() * TICKS_PER_BLOCK;
    const from = (first - NEIGHBOURS) * gap.get();
    const to = (first + TICKS_PER_BLOCK + Math.ceil(width / size) + NEIGHBOURS) * gap.get();
    return timeTicks(columns.get().t, from, to, gap.get(), timeframe);
  });
  const marks = useDerivedValue(() => {
    const now = layout.get();
    return ticks
      .get()
      .map(({ index, t, weight }) => ({
        value: t,
        form: weight,
        at: Math.round(now.origin + (index + 0.5) * now.barSpacing),
      }))
      .filter(({ at }) => at >= 1.2 * lineHeight && at <= width);
  });
  return (
    <Contained aria-hidden style={[useStyles().axis, { top: height }]}>
      <AxisLabels
        marks={marks}
        along="x"
        style={{ top: SPACE.xs, left: -size / 2, width: size, height: lineHeight, alignItems: 'center' }}
        renderTick={(t, weight) => {
          const { text, tone } = timeTickText(t, weight, timeframe);
          return (
            <Label variant="caption" tone={tone} figures>
              {text}
            </Label>
          );
        }}
      />
    </Contained>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({ axis: { borderTopWidth: 1, borderTopColor: palette.hairline } }),
);
