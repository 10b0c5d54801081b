import type { KeyboardEvent } from 'react';
import { Platform, type ViewProps } from 'react-native';

const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
};

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a view a slider for screen readers and keyboards. */
export function adjustable(
  label: string,
  value: { now: number; max: number; text: string },
  onStep: (steps: number) => void,
): ViewProps {
  const onKeyDown = (event: KeyboardEvent): void => {
    const steps = KEY_STEPS[event.key];
    if (steps === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    onStep(steps);
  };
  return {
    accessible: true,
    // On iOS only this spelling of the role gives the swipe that adjusts.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': value.max,
    'aria-valuenow': value.now,
    'aria-valuetext': value.text,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    ...Platform.select<object>({ web: { tabIndex: 0, onKeyDown } }),
  };
}
