import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Palette } from '@/constants/palette';
import { FONT, TYPE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';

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
  tone = 'mainText',
  strong,
  figures,
  style,
  ...text
}: LabelProps): ReactElement {
  const colour = useColours()[tone];
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[styles[variant], strong && styles.strong, figures && styles.figures, colour, style]}
    />
  );
}

// On the web, a style that is not made ahead is compiled anew for each text.
const useColours = themedStyles((palette) =>
  StyleSheet.create(Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }]))),
);

const styles = StyleSheet.create({
  ...TYPE,
  strong: { fontFamily: FONT.strong },
  figures: { fontVariant: ['tabular-nums'] },
});
