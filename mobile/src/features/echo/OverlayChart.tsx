import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { timeframeOf, type Findings } from '@/lib/findings';
import { formatDateRange } from '@/lib/format';
import { ValueAxis } from './Axes';
import { ChartReader } from './ChartReader';
import { Legend, legendOf } from './Legend';
import { EchoLayer, OwnLayer } from './OverlayDrawing';
import { endTags, overlayLayouts, type Echo, type OverlayLayout } from './overlayLayout';
import { Pager, type PagerProps } from './Pager';
import { useAxisFontSize } from './plot';
import { subjectName } from './wording';

export interface EchoChartProps extends Pick<PagerProps, 'index' | 'width' | 'height' | 'onChange'> {
  findings: Findings;
  /** In the order of their pages. */
  echoes: Echo[];
}

/** The user's chart stands still, and the echoes slide over it. */
export function OverlayChart({ findings, echoes, ...paging }: EchoChartProps): ReactElement {
  const { t } = useTranslation();
  const { index, width, height } = paging;
  const fontSize = useAxisFontSize();
  const layoutOf = useMemo(
    () => overlayLayouts(findings, { width, height, fontSize }),
    [findings, width, height, fontSize],
  );
  const legend = useMemo(() => legendOf(findings), [findings]);
  const match = echoes[index];
  const layout = layoutOf(match);
  const { plot, labels } = layout;
  const axisWidth = width - plot.right;
  return (
    <>
      <ChartReader findings={findings} match={match} plot={plot}>
        <View aria-hidden testID="own-chart" style={StyleSheet.absoluteFill}>
          <Svg width={plot.right} height={height}>
            <OwnLayer layout={layout} />
          </Svg>
        </View>
        <View style={styles.row}>
          <Pager
            {...paging}
            label={t('echo.pager')}
            count={echoes.length}
            width={plot.right}
            height={plot.bottom}
            renderPage={(page) => <EchoPage match={echoes[page]} layoutOf={layoutOf} />}
          />
          <Svg
            aria-hidden
            width={axisWidth}
            height={height}
            viewBox={`${plot.right} 0 ${axisWidth} ${height}`}
          >
            <ValueAxis plot={plot} labels={labels} tags={endTags(layout, match)} />
          </Svg>
        </View>
      </ChartReader>
      <Legend entries={legend} />
    </>
  );
}

interface EchoPageProps {
  match: Echo;
  layoutOf: (match: Echo) => OverlayLayout;
}

const EchoPage = memo(function EchoPage({ match, layoutOf }: EchoPageProps): ReactElement {
  const { t } = useTranslation();
  const layout = layoutOf(match);
  const { findings, plot } = layout;
  const dates = formatDateRange(match.startT, match.endT, timeframeOf(findings));
  const label = t('echo.chart', { ticker: match.ticker, dates, name: subjectName(findings.subject) });
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={plot.right} height={plot.bottom}>
        <EchoLayer layout={layout} match={match} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
