import { HORIZONS, WINDOW_LENGTH, type Horizon, type Timeframe } from '@echoes/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { PillSwitch } from '@/components/form/PillSwitch';
import type { GlyphName } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import type { Series } from '@/hooks/queries/candles';
import { themedStyles } from '@/hooks/usePalette';
import { formatDateRange } from '@/lib/format';
import { wordMove } from './chart/CandleReadout';
import { BROWSER_STYLES } from './chart/browser';
import { endingAt, lengthOf } from './chart/geometry';
import { leapTo, nudge, type Chart } from './chart/useChart';
import { useMirror } from './chart/live/useMirror';
import { LiveLabel } from './chart/live/LiveLabel';
import { useLineHeight } from './chart/useLineHeight';
import { DateJumpSheet } from './DateJumpSheet';

/** The width of "28 May 2008 – 28 Mar 2009", in heights of its line. */
const LONGEST_DATES = 9.6;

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
  const { framed, held, count } = chart;
  const spent = useMirror(() => {
    'worklet';
    if (held.get()) return undefined;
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

function readEnds({ columns, framed }: Chart, name: 't' | 'c'): () => number[] {
  return () => {
    'worklet';
    const { start, end } = framed.get();
    return [columns.get()[name][start], columns.get()[name][end]];
  };
}

/** The heights here are fixed, or the chart would resize under the finger as the text changed. */
function WindowDates({
  chart,
  timeframe,
  lines,
}: {
  chart: Chart;
  timeframe: Timeframe;
  lines: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[plain.live, { height: lines * useLineHeight('body') }]}>
      <LiveLabel
        strong
        figures
        style={plain.centred}
        read={readEnds(chart, 't')}
        word={([from, to]) => ({
          text: Number.isNaN(from + to)
            ? t('common.loading')
            : formatDateRange(from, to, timeframe).replace('– ', lines > 1 ? '–\n' : '– '),
        })}
      />
    </View>
  );
}

function WindowMove({ chart }: { chart: Chart }): ReactElement {
  return (
    <View style={[plain.live, { height: useLineHeight('caption') }]}>
      <LiveLabel variant="caption" strong figures read={readEnds(chart, 'c')} word={wordMove} />
    </View>
  );
}

function WindowLength({ chart: { framed } }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const height = useLineHeight('body');
  return (
    <View style={[plain.live, plain.fill, { height, minWidth: 4.1 * height }]}>
      <LiveLabel
        strong
        figures
        numberOfLines={1}
        read={() => {
          'worklet';
          return lengthOf(framed.get());
        }}
        word={(length) => ({ text: t('frame.length', { length }) })}
      />
    </View>
  );
}

interface WindowControlsProps {
  chart: Chart;
  series: Series;
  width: number;
  horizon: Horizon;
  onHorizon: (horizon: Horizon) => void;
}

export const WindowControls = memo(function WindowControls({
  chart,
  series,
  width,
  horizon,
  onHorizon,
}: WindowControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
        <View style={plain.fill}>
          {inline && dates}
          <WindowMove chart={chart} />
        </View>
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

const plain = StyleSheet.create({
  live: { alignItems: 'center', justifyContent: 'center', ...BROWSER_STYLES.sealed },
  fill: { flex: 1 },
  centred: { textAlign: 'center' },
});

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    controls: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm, gap: SPACE.xs },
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
