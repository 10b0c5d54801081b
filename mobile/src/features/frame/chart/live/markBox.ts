import type { TextStyle } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { AxisLabelsProps } from './props';

/** Centres a label on the start of its axis, from where it is moved to its mark. */
export function markBox(along: AxisLabelsProps['along'], size: number): TextStyle {
  return along === 'x'
    ? { position: 'absolute', top: SPACE.xs, left: -size / 2, width: size, textAlign: 'center' }
    : { position: 'absolute', right: SPACE.sm, top: -size / 2 };
}
