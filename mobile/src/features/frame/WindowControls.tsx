import { HORIZONS, percentChange, WINDOW_LENGTH, type Horizon } from '@echoes/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { PillSwitch } from '@/components/form/PillSwitch';
import type { GlyphName } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label, toneOfMove } from '@/components/ui/Label';
import { RADIUS, SPACE } from '@/constants/tokens';
import type { Series } from '@/hooks/queries/candles';
import { themedStyles } from '@/hooks/usePalette';
import { formatDateRange, formatMove } from '@/lib/format';
import { endingAt, lengthOf } from './chart/geometry';
import { leapTo, nudge, type Chart } from './chart/useChart';
import { useMirror } from './chart/useMirror';
import { DateJumpSheet } from './DateJumpSheet';

type Step = 'earlier' | 'later' | 'shorter' | 'longer';

const GLYPHS: Record<Step, GlyphName> = {
  earlier: 'chevron-left',
  later: 'chevron-right',
  shorter: 'minus',
  longer: 'plus',
};

function takeStep(chart: Chart, step: Step): void {
  'worklet';
  if (step === 'earlier' || step === 'later') nudge(chart, 'whole', step === 'later' ? 1 : -1);
  else if (step === 'shorter') nudge(chart, 'start', 1);
  else if (chart.framed.get().start > 0) nudge(chart, 'start', -1);
  else nudge(chart, 'end', 1);
}

function endWindowOn(chart: Chart, index: number): void {
  'worklet';
  leapTo(chart, endingAt(index, lengthOf(chart.framed.get()), chart.count));
}

function StepButton({ chart, step }: { chart: Chart; step: Step }): ReactElement {
  const { t } = useTranslation();
  const { framed, count } = chart;
  const spent = useMirror(() => {
    'worklet';
    const now = framed.get();
    if (step === 'earlier') return now.start === 0;
    if (step === 'later') return now.end === count - 1;
    return lengthOf(now) === (step === 'shorter' ? WINDOW_LENGTH.min : Math.min(count, WINDOW_LENGTH.max));
  });
  return (
    <GlyphButton
      glyph={GLYPHS[step]}
      tone="accentInk"
      label={t(`frame.${step}`)}
      disabled={spent}
      onPress={() => scheduleOnUI(takeStep, chart, step)}
    />
  );
}

function WindowDates({ chart: { columns, framed }, series }: { chart: Chart; series: Series }): ReactElement {
  const { t } = useTranslation();
  const ends = useMirror(() => {
    'worklet';
    const { start, end } = framed.get();
    const { t: times, c } = columns.get();
    return Number.isNaN(c[start] + c[end]) ? null : [times[start], times[end], c[start], c[end]];
  });
  const move = ends ? percentChange(ends[2], ends[3]) : 0;
  return (
    <Label strong figures style={plain.centred}>
      {ends ? `${formatDateRange(ends[0], ends[1], series.timeframe)}  ` : t('common.loading')}
      {ends && (
        <Label strong tone={toneOfMove(move)}>
          {formatMove(move)}
        </Label>
      )}
    </Label>
  );
}

function WindowLength({ chart: { framed } }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const length = useMirror(() => {
    'worklet';
    return lengthOf(framed.get());
  });
  return (
    <Label strong figures style={plain.centred}>
      {length && t('frame.length', { length })}
    </Label>
  );
}

interface WindowControlsProps {
  chart: Chart;
  series: Series;
  horizon: Horizon;
  onHorizon: (horizon: Horizon) => void;
}

export const WindowControls = memo(function WindowControls({
  chart,
  series,
  horizon,
  onHorizon,
}: WindowControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [jumping, setJumping] = useState(false);
  return (
    <View style={styles.controls}>
      <View style={styles.dates}>
        <StepButton chart={chart} step="earlier" />
        <WindowDates chart={chart} series={series} />
        <StepButton chart={chart} step="later" />
        <GlyphButton
          glyph="calendar"
          tone="accentInk"
          label={t('frame.jump.title')}
          onPress={() => setJumping(true)}
        />
      </View>
      <View style={styles.sizes}>
        <View style={styles.length}>
          <Label variant="caption" tone="softInk">
            {t('frame.window')}
          </Label>
          <View style={styles.stepper}>
            <StepButton chart={chart} step="shorter" />
            <WindowLength chart={chart} />
            <StepButton chart={chart} step="longer" />
          </View>
        </View>
        <View style={styles.horizon}>
          <Label variant="caption" tone="softInk" aria-hidden>
            {t('frame.horizonCaption')}
          </Label>
          <PillSwitch
            label={t('frame.horizon')}
            options={HORIZONS.map((value) => ({ value, label: String(value) }))}
            value={horizon}
            onChange={onHorizon}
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

const plain = StyleSheet.create({ centred: { flex: 1, textAlign: 'center' } });

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    controls: { paddingHorizontal: SPACE.md, gap: SPACE.xs },
    dates: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACE.sm },
    sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    length: { flexGrow: 1, gap: SPACE.xs },
    horizon: { flexGrow: 1, gap: SPACE.xs },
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
