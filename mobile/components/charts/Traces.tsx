import type { ReactElement } from 'react';
import { SvgPaths, type SvgPath } from './SvgPaths';

export function Traces({
  traces,
  ...size
}: {
  width: number;
  height: number;
  traces: SvgPath[];
}): ReactElement {
  return <SvgPaths {...size} paths={traces} />;
}
