import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Palette } from '@/constants/palette';
import { FONT, TYPE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

export interface LabelProps extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: keyof Palette;
  strong?: boolean;
  /** Tabular figures, for numbers that change or line up. */
  figures?: boolean;
}

/** All text in the app. */
export function Label({
  variant = 'body',
  tone = 'ink',
  strong,
  figures,
  style,
  ...text
}: LabelProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[styles[variant], strong && styles.strong, figures && styles.figures, { color }, style]}
    />
  );
}

export function toneOfMove(movePct: number): keyof Palette {
  return movePct > 0 ? 'risingInk' : movePct < 0 ? 'fallingInk' : 'softInk';
}

const styles = StyleSheet.create({
  ...TYPE,
  strong: { fontFamily: FONT.strong },
  figures: { fontVariant: ['tabular-nums'] },
});
