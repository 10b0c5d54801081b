import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

/** The attributes of one SVG path. */
export interface SvgPath {
  d: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
}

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
