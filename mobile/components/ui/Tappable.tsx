import type { ReactElement, KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SIZE } from '@/constants/tokens';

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

/** react-native-web presses only buttons on Space, where a keyboard user expects radios and switches too. */
function pressOnSpace({ role = 'button', onPress, disabled }: PressableProps): object | undefined {
  if (Platform.OS !== 'web' || role === 'button' || disabled) return undefined;
  return {
    onKeyDown(event: KeyboardEvent & GestureResponderEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touch, minHeight: SIZE.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
