// What the table of market context says.
import { TOP_MATCHES, type Match, type Trend, type Volatility } from '@echoes/core';
import type { TFunction } from 'i18next';
import type { Palette } from '@/constants/palette';
import type { Findings } from '@/lib/findings';
import { formatSignedPct } from '@/lib/format';
import { medianWindowMove, mostCommon, windowMove } from './readings';

export const ROWS = ['size', 'trend', 'volatility'] as const;
type ContextMeasure = (typeof ROWS)[number];

export interface Column {
  title: string;
  tone: keyof Palette;
  values: Record<ContextMeasure, string>;
  notes?: Record<ContextMeasure, string>;
}

interface Context {
  trend: Trend | null;
  volatility: Volatility | null;
}

function describe(
  t: TFunction,
  movePct: number,
  { trend, volatility }: Context,
  absent: string,
): Column['values'] {
  return {
    size: formatSignedPct(movePct),
    trend: trend ? t(`echo.trend.${trend}`) : absent,
    volatility: volatility ? t(`echo.volatility.${volatility}`) : absent,
  };
}

export function echoColumn(t: TFunction, match: Match): Column {
  return {
    title: t('echo.columns.echo'),
    tone: 'echoText',
    values: describe(t, windowMove(match), match, ''),
  };
}

/** The user's own window, if there is one, and the top matches. */
export function columnsBesideEcho(t: TFunction, { subject, matches }: Findings): Column[] {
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
  return [{ title: t('echo.columns.own'), tone: 'accentText', values }, topColumn];
}
