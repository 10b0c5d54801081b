import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { SIZE } from '@/constants/tokens';
import { pressOnSpace } from './pressOnSpace';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A thumb-sized target that shows when it is pressed. */
export function Tappable({ style, ...pressable }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressOnSpace(pressable)}
      {...pressable}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touch, minHeight: SIZE.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
