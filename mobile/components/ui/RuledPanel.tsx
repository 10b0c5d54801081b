import { Fragment, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Panel } from './Panel';

interface RuledPanelProps extends Pick<ViewProps, 'role'> {
  /** Each needs a key. */
  children: ReactElement[];
}

/** A panel of rows, with a hairline between them. */
export function RuledPanel({ role, children }: RuledPanelProps): ReactElement {
  const rule = { height: 1, backgroundColor: usePalette().hairline };
  return (
    <Panel flush role={role}>
      {children.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={rule} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}
