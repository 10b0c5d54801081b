import type { KeyboardEvent } from 'react';
import { Platform, type GestureResponderEvent, type PressableProps } from 'react-native';

/** react-native-web presses only buttons on Space, where a keyboard user expects radios and switches too. */
export function pressOnSpace({ role = 'button', onPress, disabled }: PressableProps): object | undefined {
  if (Platform.OS !== 'web' || role === 'button' || disabled) return undefined;
  return {
    onKeyDown(event: KeyboardEvent & GestureResponderEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}
