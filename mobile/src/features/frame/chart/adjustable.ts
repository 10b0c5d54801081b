import type { ViewProps } from 'react-native';
import { arrowKeys } from './browser';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a view a slider for screen readers and keyboards. */
export function adjustable(
  label: string,
  value: { now: number; max: number; text: string },
  onStep: (steps: number) => void,
): ViewProps {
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
    ...arrowKeys(onStep),
  };
}
