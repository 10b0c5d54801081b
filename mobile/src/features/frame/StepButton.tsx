import { WINDOW_LENGTH } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { scheduleOnUI } from 'react-native-worklets';
import type { AppIconName } from '@/components/ui/AppIcon';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { lengthOf } from './chart/geometry';
import { useMirror } from './chart/live/useMirror';
import { nudge } from './chart/moves';
import type { Chart } from './chart/useChart';

type WindowNudge = 'earlier' | 'later' | 'shorter' | 'longer';

const ICONS: Record<WindowNudge, AppIconName> = {
  earlier: 'chevron-left',
  later: 'chevron-right',
  shorter: 'minus',
  longer: 'plus',
};

function takeStep(chart: Chart, step: WindowNudge): void {
  'worklet';
  if (step === 'earlier' || step === 'later') nudge(chart, 'whole', step === 'later' ? 1 : -1);
  else if (step === 'shorter') nudge(chart, 'start', 1);
  else if (chart.framed.get().start > 0) nudge(chart, 'start', -1);
  else nudge(chart, 'end', 1);
}

/** Moves or resizes the window by one candle. */
export function StepButton({ chart, step }: { chart: Chart; step: WindowNudge }): ReactElement {
  const { t } = useTranslation();
  const { worded, held, count } = chart;
  const spent = useMirror(() => {
    'worklet';
    if (held.get()) return undefined;
    const now = worded.get();
    if (step === 'earlier') return now.start === 0;
    if (step === 'later') return now.end === count - 1;
    return lengthOf(now) === (step === 'shorter' ? WINDOW_LENGTH.min : Math.min(count, WINDOW_LENGTH.max));
  });
  return (
    <AppIconButton
      icon={ICONS[step]}
      tone="accentText"
      label={t(`frame.${step}`)}
      disabled={spent}
      onPress={() => scheduleOnUI(takeStep, chart, step)}
    />
  );
}
