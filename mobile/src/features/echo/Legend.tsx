import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Traces } from '@/components/charts/Traces';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import type { Findings } from '@/lib/findings';
import { legendOf, strokesOf } from './marks';

export const Legend = memo(function Legend({ findings }: { findings: Findings }): ReactElement {
  const { t } = useTranslation();
  const strokes = strokesOf(usePalette());
  return (
    <View style={styles.legend}>
      {legendOf(t, findings).map(({ mark, label }) => (
        <View key={mark} style={styles.entry}>
          <Traces width={14} height={10} traces={[{ d: 'M0 5H14', ...strokes[mark] }]} />
          <Label variant="caption" tone="mutedText">
            {label}
          </Label>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
