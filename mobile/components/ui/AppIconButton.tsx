import { memo, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from 'react-native-paper';
import type { Palette } from '@/constants/palette';
import { SIZE } from '@/constants/tokens';
import { AppIcon, type AppIconName } from './AppIcon';
import { useStablePress } from './useStablePress';

interface AppIconButtonProps {
  icon: AppIconName;
  label: string;
  tone?: keyof Palette;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AppIconButton(button: AppIconButtonProps): ReactElement {
  return <PaperIconButton {...button} onPress={useStablePress(button.onPress)} />;
}

const PaperIconButton = memo(({ icon, label, tone, style, ...button }: AppIconButtonProps) => {
  return (
    <IconButton
      accessibilityLabel={label}
      icon={() => <AppIcon name={icon} tone={tone} />}
      hitSlop={0}
      {...button}
      style={[styles.button, button.disabled && styles.disabled, style]}
    />
  );
});

const styles = StyleSheet.create({
  button: { width: SIZE.touch, height: SIZE.touch, margin: 0 },
  disabled: { opacity: 0.4 },
});
