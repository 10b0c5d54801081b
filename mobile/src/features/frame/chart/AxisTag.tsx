import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';

/** A price or date that stands out on its axis. */
export function AxisTag({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().tag}>
      <Label variant="caption" tone="page" strong figures numberOfLines={1}>
        {text}
      </Label>
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    tag: { paddingHorizontal: SPACE.xs, borderRadius: RADIUS.small / 2, backgroundColor: palette.ink },
  }),
);
