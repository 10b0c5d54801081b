import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '@/constants/palette';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface GlyphButtonProps extends TappableProps {
  glyph: GlyphName;
  label: string;
  tone?: keyof Palette;
}

export function GlyphButton({ glyph, label, tone, style, ...tappable }: GlyphButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} {...tappable} style={[styles.button, style]}>
      <Glyph name={glyph} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
