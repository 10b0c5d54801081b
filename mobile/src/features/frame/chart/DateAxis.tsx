import type { Timeframe } from '@echoes/core';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { themedStyles } from '@/hooks/usePalette';
import { dateTagLeft, dateTagWidth } from './axisTag';
import { dateTicks, wordDateTick } from './dateTicks';
import { AxisLabels } from './live/AxisLabels';
import { MOST_AXIS_GAPS } from './live/props';
import { Sealed } from './live/Sealed';
import type { Scene, Sighting } from './scene';
import type { Chart } from './useChart';

/** Ticks crowd each other out, so those in view are chosen with this many neighbours on each side in sight. */
const NEIGHBOURS = 4;
/** A pan chooses them anew once it has passed this many. */
const TICKS_PER_BLOCK = 4;

interface DateAxisProps {
  chart: Chart;
  scene: DerivedValue<Scene>;
  sighting: DerivedValue<Sighting | null>;
  timeframe: Timeframe;
  top: number;
  width: number;
  lineHeight: number;
}

export function DateAxis({
  chart: { columns, barSpacing },
  scene,
  sighting,
  timeframe,
  top,
  width,
  lineHeight,
}: DateAxisProps): ReactElement {
  const size = Math.max(2.5 * lineHeight, width / MOST_AXIS_GAPS);
  // Whole numbers that seldom change, so that the ticks are not chosen anew each frame.
  const gap = useDerivedValue(() => Math.ceil(size / barSpacing.get()));
  const block = useDerivedValue(() => Math.floor(scene.get().from / gap.get() / TICKS_PER_BLOCK));
  const ticks = useDerivedValue(() => {
    const first = block.get() * TICKS_PER_BLOCK;
    const from = (first - NEIGHBOURS) * gap.get();
    const to = (first + TICKS_PER_BLOCK + Math.ceil(width / size) + NEIGHBOURS) * gap.get();
    return dateTicks(columns.get().t, from, to, gap.get(), timeframe);
  });
  const tagWidth = dateTagWidth(timeframe, lineHeight);
  const marks = useDerivedValue(() => {
    const sighted = sighting.get();
    const tagX = sighted ? dateTagLeft(sighted.x, tagWidth, width) + tagWidth / 2 : Infinity;
    const now = scene.get();
    return ticks
      .get()
      .map(({ index, t, weight }) => ({
        value: t,
        form: weight,
        at: Math.round(now.origin + (index + 0.5) * now.barSpacing),
      }))
      .filter(
        ({ at }) => at >= 1.2 * lineHeight && at <= width && Math.abs(at - tagX) > tagWidth / 2 + lineHeight,
      );
  });
  const word = useCallback((t: number, weight: number) => wordDateTick(t, weight, timeframe), [timeframe]);
  return (
    <Sealed aria-hidden style={[useStyles().axis, { top }]}>
      <AxisLabels marks={marks} word={word} along="x" size={size} />
    </Sealed>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({ axis: { borderTopWidth: 1, borderTopColor: palette.hairline } }),
);
