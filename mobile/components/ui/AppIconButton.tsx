import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '@/constants/palette';
import { AppIcon, type AppIconName } from './AppIcon';
import { Tappable, type TappableProps } from './Tappable';

interface AppIconButtonProps extends TappableProps {
  icon: AppIconName;
  label: string;
  tone?: keyof Palette;
}

export function AppIconButton({ icon, label, tone, style, ...tappable }: AppIconButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} {...tappable} style={[styles.button, style]}>
      <AppIcon name={icon} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
