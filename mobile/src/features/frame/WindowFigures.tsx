// The window's dates, move and length. Their heights are fixed, or the chart would resize under the finger.
import type { Timeframe } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDateRange, onTwoLines } from '@/lib/format';
import { lengthOf } from './chart/geometry';
import { LiveLabel } from './chart/live/LiveLabel';
import { Sealed } from './chart/live/Sealed';
import type { Chart } from './chart/useChart';
import { useLineHeight } from './chart/useLineHeight';
import { wordMove } from './chart/wordMove';

/** The width of "120 candles", in heights of its line. */
const LONGEST_LENGTH = 4.1;

function readEnds({ columns, worded }: Chart, name: 't' | 'c'): () => number[] {
  return () => {
    'worklet';
    const { start, end } = worded.get();
    return [columns.get()[name][start], columns.get()[name][end]];
  };
}

interface WindowDatesProps {
  chart: Chart;
  timeframe: Timeframe;
  lines: 1 | 2;
}

export function WindowDates({ chart, timeframe, lines }: WindowDatesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={{ height: lines * useLineHeight('body') }}>
      <Sealed>
        <LiveLabel
          strong
          figures
          style={styles.centred}
          read={readEnds(chart, 't')}
          word={([from, to]) => {
            if (Number.isNaN(from + to)) return { text: t('common.loading') };
            const dates = formatDateRange(from, to, timeframe);
            return { text: lines === 1 ? dates : onTwoLines(dates) };
          }}
        />
      </Sealed>
    </View>
  );
}

export function WindowMove({ chart }: { chart: Chart }): ReactElement {
  return (
    <View style={{ height: useLineHeight('caption') }}>
      <Sealed>
        <LiveLabel
          variant="caption"
          strong
          figures
          style={styles.centred}
          read={readEnds(chart, 'c')}
          word={wordMove}
        />
      </Sealed>
    </View>
  );
}

export function WindowLength({ chart: { worded } }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const height = useLineHeight('body');
  return (
    <View style={{ flex: 1, height, minWidth: LONGEST_LENGTH * height }}>
      <Sealed>
        <LiveLabel
          strong
          figures
          numberOfLines={1}
          style={styles.centred}
          read={() => {
            'worklet';
            return lengthOf(worded.get());
          }}
          word={(length) => ({ text: t('frame.length', { length }) })}
        />
      </Sealed>
    </View>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
