import { HORIZONS, WINDOW_LENGTH, type Horizon } from '@echoes/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { PillSwitch } from '@/components/form/PillSwitch';
import type { AppIconName } from '@/components/ui/AppIcon';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { Label } from '@/components/ui/Label';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import type { Series } from '@/hooks/queries/series';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { themedStyles } from '@/hooks/usePalette';
import { isIntraday } from '@/lib/format';
import { rememberSearch } from '@/src/features/matches';
import { stepWindow } from './chart/actions';
import { lengthOf } from './chart/geometry';
import { useLineHeight } from './chart/LiveLabel';
import type { Chart } from './chart/useChart';
import { useWorkletState } from './chart/useWorkletState';
import { WindowDates, WindowLength, WindowMove } from './WindowFigures';

/** The width of "28 May 2008 – 28 Mar 2009", without and with hours, in heights of its line. */
const LONGEST_DATES = { days: 9.6, hours: 14 };

type WindowStep = 'earlier' | 'later' | 'shorter' | 'longer';

const ICONS: Record<WindowStep, AppIconName> = {
  earlier: 'chevron-left',
  later: 'chevron-right',
  shorter: 'minus',
  longer: 'plus',
};

function takeStep(chart: Chart, step: WindowStep): void {
  'worklet';
  if (step === 'earlier' || step === 'later') stepWindow(chart, 'whole', step === 'later' ? 1 : -1);
  else if (step === 'shorter') stepWindow(chart, 'start', 1);
  else if (chart.framed.get().start > 0) stepWindow(chart, 'start', -1);
  else stepWindow(chart, 'end', 1);
}

/** Moves or resizes the window by one candle. */
function StepButton({ chart, step }: { chart: Chart; step: WindowStep }): ReactElement {
  const { t } = useTranslation();
  const { throttled, held, count } = chart;
  const atLimit = useWorkletState(() => {
    'worklet';
    if (held.get()) return undefined;
    const now = throttled.get();
    if (step === 'earlier') return now.start === 0;
    if (step === 'later') return now.end === count - 1;
    return lengthOf(now) === (step === 'shorter' ? WINDOW_LENGTH.min : Math.min(count, WINDOW_LENGTH.max));
  });
  return (
    <AppIconButton
      icon={ICONS[step]}
      tone="accentText"
      label={t(`frame.${step}`)}
      disabled={atLimit}
      onPress={() => scheduleOnUI(takeStep, chart, step)}
    />
  );
}

interface WindowControlsProps {
  chart: Chart;
  series: Series;
  width: number;
  horizon: Horizon;
}

export const WindowControls = memo(function WindowControls(props: WindowControlsProps): ReactElement {
  const { chart, series, width, horizon } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const chooseHorizon = (chosen: Horizon): void => {
    navigation.setParams({ horizon: chosen });
    rememberSearch({ horizon: chosen });
  };
  const datesWidth = LONGEST_DATES[isIntraday(series.timeframe) ? 'hours' : 'days'] * useLineHeight('body');
  const inline = datesWidth <= width - SPACE.md - 2 * SIZE.touch;
  const dates = (
    <WindowDates chart={chart} timeframe={series.timeframe} lines={datesWidth <= width - SPACE.xl ? 1 : 2} />
  );
  return (
    <View style={styles.controls}>
      {!inline && dates}
      <View style={styles.dates}>
        <StepButton chart={chart} step="earlier" />
        <View style={styles.figures}>
          {inline && dates}
          <WindowMove chart={chart} series={series} />
        </View>
        <StepButton chart={chart} step="later" />
      </View>
      <View style={styles.sizes}>
        <View style={styles.size}>
          <Label variant="caption" tone="mutedText">
            {t('frame.window')}
          </Label>
          <View style={styles.stepper}>
            <StepButton chart={chart} step="shorter" />
            <WindowLength chart={chart} />
            <StepButton chart={chart} step="longer" />
          </View>
        </View>
        <View style={styles.size}>
          <Label variant="caption" tone="mutedText" aria-hidden>
            {t('frame.horizonCaption')}
          </Label>
          <PillSwitch
            label={t('frame.horizon')}
            options={HORIZONS.map((value) => ({ value, label: String(value) }))}
            value={horizon}
            onChange={chooseHorizon}
          />
        </View>
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    controls: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm, gap: SPACE.xs },
    dates: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACE.sm },
    figures: { flex: 1 },
    sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    size: { flexGrow: 1, gap: SPACE.xs },
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
  }),
);
