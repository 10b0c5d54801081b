// The window's dates, move and length. Their heights are fixed, or the chart would resize under the finger.
import type { PriceBreak, Timeframe } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Series } from '@/hooks/queries/series';
import { formatCandleDate, formatDateRange, onTwoLines } from '@/lib/format';
import { lengthOf } from './chart/geometry';
import { Contained, LiveLabel, useLineHeight, type LiveLabelProps } from './chart/LiveLabel';
import { closesAround, moveText } from './chart/priceMove';
import type { Chart } from './chart/useChart';

/** The width of "120 candles", in heights of its line. */
const LONGEST_LENGTH = 4.1;

function WindowFigure<Value>({ box, ...label }: LiveLabelProps<Value> & { box: ViewStyle }): ReactElement {
  return (
    <View style={box}>
      <Contained>
        <LiveLabel strong figures style={styles.centred} {...label} />
      </Contained>
    </View>
  );
}

interface WindowDatesProps {
  chart: Chart;
  timeframe: Timeframe;
  lines: 1 | 2;
}

export function WindowDates({
  chart: { columns, throttled },
  timeframe,
  lines,
}: WindowDatesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <WindowFigure
      box={{ height: lines * useLineHeight('body') }}
      read={() => {
        'worklet';
        const { start, end } = throttled.get();
        return [columns.get().t[start], columns.get().t[end]];
      }}
      format={([from, to]) => {
        if (Number.isNaN(from + to)) return { text: t('common.loading') };
        const dates = formatDateRange(from, to, timeframe);
        return { text: lines === 1 ? dates : onTwoLines(dates) };
      }}
    />
  );
}

export function WindowMove({ chart, series }: { chart: Chart; series: Series }): ReactElement {
  const { t } = useTranslation();
  const { columns, throttled } = chart;
  const nameBreak = (found: PriceBreak): string =>
    t(`frame.breaks.${found.kind}`, { date: formatCandleDate(found.t, '1d') });
  return (
    <WindowFigure
      box={{ height: useLineHeight('caption') }}
      variant="caption"
      numberOfLines={1}
      read={() => {
        'worklet';
        return closesAround(columns.get(), throttled.get().start, throttled.get().end);
      }}
      format={(closes) => moveText(closes, series, nameBreak)}
    />
  );
}

export function WindowLength({ chart: { throttled } }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const height = useLineHeight('body');
  return (
    <WindowFigure
      box={{ flex: 1, height, minWidth: LONGEST_LENGTH * height }}
      numberOfLines={1}
      read={() => {
        'worklet';
        return lengthOf(throttled.get());
      }}
      format={(length) => ({ text: t('frame.length', { length }) })}
    />
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
