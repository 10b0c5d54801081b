import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { AppIcon, type AppIconName } from '@/components/ui/AppIcon';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { bringWindowHere, returnToWindow } from './actions';
import { sideBeyondView } from './geometry';
import type { Chart } from './useChart';
import { useWorkletState } from './useWorkletState';

interface ChartButtonProps {
  label: string;
  icon: AppIconName;
  onPress: () => void;
}

function ChartButton({ label, icon, onPress }: ChartButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress}>
      <View style={styles.button}>
        <AppIcon name={icon} size={12} tone="accentText" />
        <Label variant="caption" tone="accentText" strong>
          {label}
        </Label>
      </View>
    </Tappable>
  );
}

/** A pan leaves the window on its candles. Once it is out of view, this offers to fetch it or go back to it. */
export function OffscreenButtons({
  chart,
  plotWidth,
}: {
  chart: Chart;
  plotWidth: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { view, framed } = chart;
  const side = useWorkletState(() => {
    'worklet';
    return sideBeyondView(view.get(), framed.get());
  });
  if (!side) return null;
  return (
    <View style={[styles.buttons, { width: plotWidth }]}>
      <ChartButton
        label={t('frame.frameHere')}
        icon="crop"
        onPress={() => scheduleOnUI(bringWindowHere, chart)}
      />
      <ChartButton
        label={t('frame.backToWindow')}
        icon={`arrow-${side}`}
        onPress={() => scheduleOnUI(returnToWindow, chart)}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    buttons: {
      position: 'absolute',
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: SPACE.sm,
      pointerEvents: 'box-none',
    },
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
      padding: SPACE.sm,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: palette.accent,
      backgroundColor: palette.card,
    },
  }),
);
