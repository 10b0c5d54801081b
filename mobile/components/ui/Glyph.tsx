import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ComponentProps, ReactElement } from 'react';
import type { Palette } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';

export type GlyphName = ComponentProps<typeof FontAwesome>['name'];

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: keyof Palette;
}

/** A decorative icon. Its meaning belongs in the label of whatever holds it. */
export function Glyph({ name, size = 16, tone = 'ink' }: GlyphProps): ReactElement {
  return <FontAwesome name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
