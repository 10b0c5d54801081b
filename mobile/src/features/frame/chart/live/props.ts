// Parts that change every frame. On a phone the UI thread moves them while React, on its own thread, sets
// their text. A browser has one thread and no time for React in a frame, so their web twins write to the DOM.
import type { DerivedValue } from 'react-native-reanimated';
import type { LabelProps } from '@/components/ui/Label';
import type { Palette } from '@/constants/palette';

export interface Wording {
  text: string;
  tone?: keyof Palette;
}

export interface LiveLabelProps<Value> extends Omit<LabelProps, 'children'> {
  /** A worklet. */
  read: () => Value;
  word: (value: Value) => Wording;
}

export interface LivePathProps<Part extends string> {
  paths: { get(): Record<Part, string> };
  part: Part;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

/** Marks lie at least this fraction of their axis apart, which bounds their number. */
export const MOST_AXIS_GAPS = 12;

/** A label on an axis. `value` and `form` decide its wording, and `at` is where its middle lies. */
export interface AxisMark {
  value: number;
  form: number;
  at: number;
}

export interface AxisLabelsProps {
  marks: DerivedValue<AxisMark[]>;
  word: (value: number, form: number) => Wording;
  along: 'x' | 'y';
  /** The room that each label has along the axis. */
  size: number;
}
