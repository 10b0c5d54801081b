import { TOP_MATCHES, type Match, type SourceWindow } from '@echoes/core';
import type { TFunction } from 'i18next';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/ui/Group';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import type { Palette } from '@/constants/palette';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import type { Findings } from '@/lib/findings';
import { formatSignedPct } from '@/lib/format';
import { HelpButton } from './HelpButton';
import { medianWindowMove, mostCommon, windowMove } from './readings';

const CELL_WIDTH = 74;
/** The column of names is as wide as this many cells. */
const NAME_CELLS = 1.4;

interface ContextTableProps {
  findings: Findings;
  match: Match;
  width: number;
}

/** The market around this echo, beside the user's own and the top matches'. */
export const ContextTable = memo(function ContextTable({
  findings,
  match,
  width,
}: ContextTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const others = useMemo(() => columnsBesideEcho(t, findings), [t, findings]);
  const columns = [echoColumn(t, match), ...others];
  // Without room for a table, each row lists its values under its name.
  const listed = width / useTextScale() < CELL_WIDTH * (columns.length + NAME_CELLS);
  const titleOf = ({ title, tone }: Column): ReactElement => (
    <Label variant="caption" strong tone={tone} style={listed && styles.fill}>
      {title}
    </Label>
  );
  return (
    <Group title={t('echo.context')} aside={<HelpButton topic="context" />}>
      <Panel flush>
        {!listed && (
          <View style={styles.row} aria-hidden>
            <View style={styles.nameCell} />
            {columns.map((column) => (
              <View key={column.title} style={styles.cell}>
                {titleOf(column)}
              </View>
            ))}
          </View>
        )}
        {ROWS.map((row, index) => {
          const name = t(`echo.figure.${row}`);
          const cells = columns.map(({ title, values, notes }) =>
            `${title} ${values[row]} ${notes?.[row] ?? ''}`.trim(),
          );
          return (
            <View
              key={row}
              accessible
              role="group"
              aria-label={`${name}: ${cells.join(', ')}`}
              style={[listed ? styles.list : styles.row, (!listed || index > 0) && styles.divided]}
            >
              <Label variant="caption" tone="mutedText" style={!listed && styles.nameCell}>
                {name}
              </Label>
              {columns.map((column) => (
                <View key={column.title} style={listed ? styles.line : styles.cell}>
                  {listed && titleOf(column)}
                  <View style={listed ? styles.end : styles.centre}>
                    <Label variant="caption" strong>
                      {column.values[row]}
                    </Label>
                    {column.notes?.[row] ? (
                      <Label variant="caption" tone="mutedText">
                        {column.notes[row]}
                      </Label>
                    ) : null}
                  </View>
                </View>
              ))}
            </View>
          );
        })}
      </Panel>
    </Group>
  );
});

const ROWS = ['size', 'trend', 'volatility'] as const;
type ContextMeasure = (typeof ROWS)[number];

interface Column {
  title: string;
  tone: keyof Palette;
  values: Record<ContextMeasure, string>;
  notes?: Record<ContextMeasure, string>;
}

function describe(
  t: TFunction,
  movePct: number,
  { trend, volatility }: Pick<SourceWindow, 'trend' | 'volatility'>,
  absent: string,
): Column['values'] {
  return {
    size: formatSignedPct(movePct),
    trend: trend ? t(`echo.trend.${trend}`) : absent,
    volatility: volatility ? t(`echo.volatility.${volatility}`) : absent,
  };
}

function echoColumn(t: TFunction, match: Match): Column {
  return {
    title: t('echo.columns.echo'),
    tone: 'echoText',
    values: describe(t, windowMove(match), match, ''),
  };
}

/** The user's own window, if there is one, and the top matches. */
function columnsBesideEcho(t: TFunction, { subject, matches }: Findings): Column[] {
  const top = matches.slice(0, TOP_MATCHES);
  const trend = mostCommon(top.map((match) => match.trend));
  const volatility = mostCommon(top.map((match) => match.volatility));
  const share = ({ value, count }: { value: unknown; count: number }): string =>
    value === null ? '' : t('echo.share', { part: count, total: top.length });
  const topColumn: Column = {
    title: t('echo.columns.top', { top: top.length }),
    tone: 'mutedText',
    values: describe(
      t,
      medianWindowMove(top),
      { trend: trend.value, volatility: volatility.value },
      t('echo.mixed'),
    ),
    notes: { size: t('echo.medianNote'), trend: share(trend), volatility: share(volatility) },
  };
  if (subject.kind === 'shape') return [topColumn];
  const { source, window } = subject;
  const values = describe(
    t,
    windowMove({ path: source.path, length: window.length }),
    source,
    t('echo.unknown'),
  );
  return [{ title: t('echo.columns.own'), tone: 'ownLine', values }, topColumn];
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
    nameCell: { flex: NAME_CELLS },
    cell: { flex: 1, alignItems: 'center' },
    list: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
    line: { flexDirection: 'row', gap: SPACE.sm },
    divided: { borderTopWidth: 1, borderTopColor: palette.hairline },
    centre: { alignItems: 'center' },
    end: { alignItems: 'flex-end' },
    fill: { flex: 1 },
  }),
);
