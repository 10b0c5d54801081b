import type { ReactElement } from 'react';
import type { TracesProps } from './lines';

/** react-native-svg's wrappers cost more on the web than the paths do, and a list draws fifty of these. */
export function Traces({ width, height, traces }: TracesProps): ReactElement {
  return (
    <svg width={width} height={height} fill="none" strokeLinejoin="round" aria-hidden>
      {traces.map((trace, index) => (
        <path key={index} {...trace} />
      ))}
    </svg>
  );
}
