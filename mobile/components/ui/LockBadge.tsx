import type { ReactElement } from 'react';
import { Glyph } from './Glyph';

/** Marks a Premium item. Its holder's label says so too, through `common.locked`. */
export function LockBadge(): ReactElement {
  return <Glyph name="lock" size={12} tone="cautionInk" />;
}
