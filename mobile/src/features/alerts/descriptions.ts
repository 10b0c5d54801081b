import { risenCount, tickerOf, type Alert, type AlertEvent } from '@echoes/core';
import { t } from 'i18next';
import { formatCandleDate, formatMove } from '@/lib/format';
import { describeFailure, failureCode } from '@/services/api/failure';
import { describeBreak } from '@/src/features/workspaces';
import { UnconfirmedChange } from './changes';

interface Wording {
  title: string;
  body: string;
}

function seriesName({ symbolId, timeframe }: Pick<Alert, 'symbolId' | 'timeframe'>): string {
  return `${tickerOf(symbolId)} ${timeframe}`;
}

export function describeAlert(alert: Alert): Wording {
  const { window, direction, minStrength } = alert;
  return {
    title: seriesName(alert),
    body: window
      ? t('alerts.outcomeRule', {
          horizon: window.horizon,
          end: formatCandleDate(window.endT, window.timeframe),
        })
      : t('alerts.projectionRule', { direction: t(`alerts.watches.${direction}`), minStrength }),
  };
}

export function describeEvent(event: AlertEvent): Wording {
  const { window } = event;
  const series = seriesName(window);
  if (event.type === 'outcome') {
    const end = formatCandleDate(window.endT, window.timeframe);
    return {
      title:
        event.realisedMovePct === null
          ? t('alerts.event.broken', { series, reason: describeBreak(event.outcomeBreak) })
          : t('alerts.event.outcome', { series, move: formatMove(event.realisedMovePct) }),
      body: t('alerts.event.outcomeBody', { horizon: window.horizon, end }),
    };
  }
  const { direction, stats, baseline } = event;
  const bullish = direction === 'bullish';
  const agreeing = bullish ? risenCount(stats) : stats.count - risenCount(stats);
  const tally = t(`alerts.event.tally.${direction}`, { agreeing, total: stats.count });
  const usualUp = baseline.upPct === null ? null : Math.round(baseline.upPct);
  return {
    title: t(`alerts.event.${direction}`, { series }),
    body:
      usualUp === null
        ? tally
        : t('alerts.event.usually', { tally, usual: bullish ? usualUp : 100 - usualUp }),
  };
}

export function describeChangeFailure(error: unknown): { title: string; hint: string } {
  if (error instanceof UnconfirmedChange)
    return { title: t('alerts.unconfirmed'), hint: t('alerts.unconfirmedHint') };
  const { title, hint } = describeFailure(error);
  return { title, hint: failureCode(error) === 'not_enough_history' ? t('alerts.form.tooShort') : hint };
}

/** For a toast. It says that a change was not made only when that is known. */
export function changeFailureText(error: unknown, textKey: 'notAdded' | 'notChanged'): string {
  const { title, hint } = describeChangeFailure(error);
  return error instanceof UnconfirmedChange ? `${title}. ${hint}` : t(`alerts.${textKey}`, { reason: title });
}
