import type { Match } from '@echoes/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { timeframeOf, type Findings } from '@/lib/findings';
import { formatDateRange, formatSignedPct } from '@/lib/format';
import { OverlayDrawing } from './OverlayDrawing';

const AXIS_FONT_SIZE = 11;
/** Larger axis text would leave a phone's chart no room. Every figure on it is also in the tiles. */
const MAX_AXIS_SCALE = 1.3;

interface OverlayChartProps {
  findings: Findings;
  match: Match;
  width: number;
  height: number;
}

/** The overlay on screen, in the user's theme and text size. */
export const OverlayChart = memo(function OverlayChart(drawing: OverlayChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const fontSize = AXIS_FONT_SIZE * Math.min(MAX_AXIS_SCALE, useTextScale());
  const { ticker, startT, endT, forwardReturnPct } = drawing.match;
  const dates = formatDateRange(startT, endT, timeframeOf(drawing.findings));
  return (
    <View
      accessible
      role="img"
      aria-label={t('echo.chart', { ticker, dates, move: formatSignedPct(forwardReturnPct) })}
    >
      <Svg width={drawing.width} height={drawing.height}>
        <OverlayDrawing {...drawing} palette={palette} fontSize={fontSize} />
      </Svg>
    </View>
  );
});
