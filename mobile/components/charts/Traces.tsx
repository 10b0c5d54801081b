import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { TracesProps } from './lines';

/** A small decorative drawing of a few paths. */
export function Traces({ width, height, traces }: TracesProps): ReactElement {
  return (
    <Svg width={width} height={height} fill="none" strokeLinejoin="round" aria-hidden>
      {traces.map((trace, index) => (
        <Path key={index} {...trace} />
      ))}
    </Svg>
  );
}
