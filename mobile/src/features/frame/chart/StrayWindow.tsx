import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { AppIcon, type AppIconName } from '@/components/ui/AppIcon';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { sideBeyondView } from './geometry';
import { useMirror } from './live/useMirror';
import { bringWindowHere, returnToWindow } from './moves';
import { viewOf, type Chart } from './useChart';

interface OfferProps {
  label: string;
  icon: AppIconName;
  onPress: () => void;
}

function Offer({ label, icon, onPress }: OfferProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress}>
      <View style={styles.offer}>
        <AppIcon name={icon} size={12} tone="accentText" />
        <Label variant="caption" tone="accentText" strong>
          {label}
        </Label>
      </View>
    </Tappable>
  );
}

/** A pan leaves the window on its candles. Once it is out of view, this offers to fetch it or go back to it. */
export function StrayWindow({ chart, plotWidth }: { chart: Chart; plotWidth: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { right, barSpacing, width, framed } = chart;
  const side = useMirror(() => {
    'worklet';
    return sideBeyondView(viewOf({ right, barSpacing, width }), framed.get());
  });
  if (!side) return null;
  return (
    <View style={[styles.offers, { width: plotWidth }]}>
      <Offer label={t('frame.frameHere')} icon="crop" onPress={() => scheduleOnUI(bringWindowHere, chart)} />
      <Offer
        label={t('frame.backToWindow')}
        icon={`arrow-${side}`}
        onPress={() => scheduleOnUI(returnToWindow, chart)}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    offers: {
      position: 'absolute',
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: SPACE.sm,
      pointerEvents: 'box-none',
    },
    offer: {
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
