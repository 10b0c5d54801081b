import type { ReactElement } from 'react';
import type { Palette } from '@/constants/palette';
import { AppIcon } from './AppIcon';

/** Marks a Premium item. Its holder's label says so too, through `common.locked`. */
export function LockBadge({ tone = 'cautionText' }: { tone?: keyof Palette }): ReactElement {
  return <AppIcon name="lock" size={12} tone={tone} />;
}
