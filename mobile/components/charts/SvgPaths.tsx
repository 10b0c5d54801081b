import type { ReactElement } from 'react';
import Svg, { Path, type PathProps } from 'react-native-svg';

export type SvgPath = PathProps;

interface SvgPathsProps {
  width: number;
  height: number;
  paths: SvgPath[];
}

/** A small decorative drawing of a few paths. */
export function SvgPaths({ width, height, paths }: SvgPathsProps): ReactElement {
  return (
    <Svg width={width} height={height} fill="none" strokeLinejoin="round" aria-hidden>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}
