import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ComponentProps, ReactElement } from 'react';
import type { Palette } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';

export type AppIconName = ComponentProps<typeof FontAwesome>['name'];

interface AppIconProps {
  name: AppIconName;
  size?: number;
  tone?: keyof Palette;
}

/** A decorative icon. Its meaning belongs in the label of whatever holds it. */
export function AppIcon({ name, size = 16, tone = 'mainText' }: AppIconProps): ReactElement {
  return <FontAwesome name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
