import { DAY_MS, type AlertEvent, type PatternWindow, type SeriesQuery } from '@echoes/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { fetchCandles } from '@/services/api/market';
import { hasMove, settlementsFrom, type Settlement, type Workspace } from './workspace';
import { changeWorkspaces, listWorkspaces } from './workspaceStore';

/** Longer than any horizon without a break: 40 weekly candles, each up to three weeks after the last. */
const LONGEST_HORIZON_MS = 3 * 365 * DAY_MS;

type Choice = (workspace: Workspace) => boolean;

async function workspacesOf({ symbolId, timeframe }: SeriesQuery, isChosen: Choice): Promise<Workspace[]> {
  const { workspaces } = await listWorkspaces();
  return workspaces
    .filter(({ window }) => window.symbolId === symbolId && window.timeframe === timeframe)
    .filter(isChosen);
}

/** Brings the chosen workspaces of one series up to today's prices, with one request for them all. */
export async function settleFromPrices(
  { symbolId, timeframe }: SeriesQuery,
  isChosen: Choice,
): Promise<void> {
  const chosen = await workspacesOf({ symbolId, timeframe }, isChosen);
  if (chosen.length === 0) return;
  const from = Math.min(...chosen.map(({ window }) => window.startT));
  const lastEndT = Math.max(...chosen.map(({ window }) => window.endT));
  const to = chosen.every(hasMove) ? lastEndT + LONGEST_HORIZON_MS : undefined;
  const settlementOf = settlementsFrom(await fetchCandles({ symbolId, timeframe, from, to }));
  const settle = (workspace: Workspace): Workspace => settled(workspace, settlementOf(workspace.window));
  const ids = chosen.filter((workspace) => settle(workspace) !== workspace).map(({ id }) => id);
  if (ids.length > 0) await changeWorkspaces(ids, settle);
}

/** A known move follows corrections, but is not given up because the server's archive has become shorter. */
function settled(workspace: Workspace, settlement: Settlement | null): Workspace {
  if (settlement === null || (settlement.status === 'pending' && hasMove(workspace))) return workspace;
  return replaceEqualDeep(workspace, { ...workspace, ...settlement });
}

/** Whether the same candles follow both windows, whatever their lengths. */
export function haveSameHorizon(a: PatternWindow, b: PatternWindow): boolean {
  return (
    a.symbolId === b.symbolId && a.timeframe === b.timeframe && a.endT === b.endT && a.horizon === b.horizon
  );
}

/** Gives an outcome event's move to the workspaces that it speaks of, then the path if prices can be had. */
export async function settleFromEvent(event: Extract<AlertEvent, { type: 'outcome' }>): Promise<void> {
  const { window, realisedMovePct, outcomeBreak = null } = event;
  const isChosen: Choice = (workspace) => haveSameHorizon(workspace.window, window);
  const ids = (await workspacesOf(window, isChosen))
    .filter(({ status }) => status === 'pending')
    .map(({ id }) => id);
  const settlement: Settlement = {
    status: 'played_out',
    realisedMovePct,
    outcomeBreak,
    outcome: null,
    followed: [],
  };
  if (ids.length > 0) await changeWorkspaces(ids, (stored) => ({ ...stored, ...settlement }));
  await settleFromPrices(window, isChosen);
}
