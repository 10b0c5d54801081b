import { HORIZONS, type Horizon } from '@echoes/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { PillSwitch } from '@/components/form/PillSwitch';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { Label } from '@/components/ui/Label';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import type { Series } from '@/hooks/queries/series';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { themedStyles } from '@/hooks/usePalette';
import { endWindowOn } from './chart/moves';
import type { Chart } from './chart/useChart';
import { useLineHeight } from './chart/useLineHeight';
import { DateJumpSheet } from './DateJumpSheet';
import { StepButton } from './StepButton';
import { WindowDates, WindowLength, WindowMove } from './WindowFigures';

/** The width of "28 May 2008 – 28 Mar 2009", in heights of its line. */
const LONGEST_DATES = 9.6;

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
  const [jumping, setJumping] = useState(false);
  const datesWidth = LONGEST_DATES * useLineHeight('body');
  const inline = datesWidth <= width - SPACE.md - 3 * SIZE.touch;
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
          <WindowMove chart={chart} />
        </View>
        <StepButton chart={chart} step="later" />
        <AppIconButton
          icon="calendar"
          tone="accentText"
          label={t('frame.jump.title')}
          onPress={() => setJumping(true)}
        />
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
            onChange={(value) => navigation.setParams({ horizon: value })}
          />
        </View>
      </View>
      {jumping && (
        <DateJumpSheet
          series={series}
          onClose={() => setJumping(false)}
          onFound={(index) => {
            setJumping(false);
            scheduleOnUI(endWindowOn, chart, index);
          }}
        />
      )}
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
