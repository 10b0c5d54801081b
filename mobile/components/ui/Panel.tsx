import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';

interface PanelViewProps extends ViewProps {
  /** No padding, for rows or a chart that run to the edge. */
  flush?: boolean;
}

export function Panel({ flush, style, ...view }: PanelViewProps): ReactElement {
  const styles = useStyles();
  return <View {...view} style={[styles.panel, !flush && styles.padded, style]} />;
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    panel: {
      backgroundColor: palette.card,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: palette.hairline,
      overflow: 'hidden',
    },
    padded: { padding: SPACE.md, gap: SPACE.sm },
  }),
);
