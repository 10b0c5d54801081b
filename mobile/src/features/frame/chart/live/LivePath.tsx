import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { LivePathProps } from './props';

const MovingPath = Animated.createAnimatedComponent(Path);

export function LivePath<Part extends string>({ paths, part, ...paint }: LivePathProps<Part>): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[part] }));
  return <MovingPath {...paint} animatedProps={animatedProps} />;
}
