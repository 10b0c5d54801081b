import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Label, type LabelProps } from '@/components/ui/Label';
import { BROWSER_TEXT_SCALE } from '@/constants/browserTextScale';
import type { Palette } from '@/constants/palette';
import { TYPE } from '@/constants/tokens';
import { useTextScale } from '@/hooks/useTextScale';
import { BROWSER_STYLES } from './browser';
import { useWorkletState } from './useWorkletState';

export interface LabelText {
  text: string;
  tone?: keyof Palette;
}

export interface LiveLabelProps<Value> extends Omit<LabelProps, 'children'> {
  /** A worklet. Undefined keeps the text as it is. */
  read: () => Value | undefined;
  format: (value: Value) => LabelText;
}

/** Text that follows shared values, and renders nothing but itself. */
export function LiveLabel<Value>({ read, format, ...label }: LiveLabelProps<Value>): ReactElement {
  const value = useWorkletState(read);
  const { text = '', tone = label.tone } = value === undefined ? {} : format(value);
  return (
    <Label {...label} tone={tone}>
      {text}
    </Label>
  );
}

/** A line's height as it is drawn, for boxes that must not grow and shrink with changing text. */
export function useLineHeight(variant: keyof typeof TYPE): number {
  return (TYPE[variant].lineHeight / BROWSER_TEXT_SCALE) * useTextScale();
}

/**
 * Fills its parent, and what changes inside it lays out nothing around it. It is positioned, because a
 * browser lays a flex item out with all its ancestors however the item is contained.
 */
export function Contained({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[styles.contained, style]} />;
}

const styles = StyleSheet.create({ contained: { ...StyleSheet.absoluteFill, ...BROWSER_STYLES.contained } });
