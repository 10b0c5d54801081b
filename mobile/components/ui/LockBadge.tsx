import type { ReactElement } from 'react';
import type { Palette } from '@/constants/palette';
import { Glyph } from './Glyph';

/** Marks a Premium item. Its holder's label says so too, through `common.locked`. */
export function LockBadge({ tone = 'cautionInk' }: { tone?: keyof Palette }): ReactElement {
  return <Glyph name="lock" size={12} tone={tone} />;
}
