import type { PatternWindow, SeriesQuery } from '@echoes/core';
import { fetchCandles } from '@/services/api/market';
import { settlementsFrom, type Settlement, type Workspace } from './workspace';
import { changeWorkspaces, listWorkspaces } from './workspaceStore';

async function workspacesOf({ symbolId, timeframe }: SeriesQuery): Promise<Workspace[]> {
  const { workspaces } = await listWorkspaces();
  return workspaces.filter(({ window }) => window.symbolId === symbolId && window.timeframe === timeframe);
}

/** Brings the chosen workspaces of one series up to today's prices, with one request for them all. */
export async function settleFromPrices(
  series: SeriesQuery,
  isChosen: (workspace: Workspace) => boolean,
): Promise<void> {
  const chosen = (await workspacesOf(series)).filter(isChosen);
  if (chosen.length === 0) return;
  const from = Math.min(...chosen.map(({ window }) => window.startT));
  const settlementOf = settlementsFrom((await fetchCandles({ ...series, from })).candles);
  const updates = new Map<string, Settlement>();
  for (const workspace of chosen) {
    const settlement = settlementOf(workspace.window);
    if (settlement && addsTo(workspace, settlement)) updates.set(workspace.id, settlement);
  }
  if (updates.size === 0) return;
  await changeWorkspaces([...updates.keys()], (stored) => {
    const settlement = updates.get(stored.id);
    return settlement && addsTo(stored, settlement) ? { ...stored, ...settlement } : stored;
  });
}

/** A known move is never given up, as it would be if the server's archive were swapped for a shorter one. */
function addsTo(workspace: Workspace, settlement: Settlement): boolean {
  if (settlement.outcome !== null) return true;
  return workspace.realisedMovePct === null && settlement.followed.length > workspace.followed.length;
}

/** Marks the workspaces that an outcome alert's event speaks of, with no request. Opening one adds its path. */
export async function settleFromEvent(event: {
  window: PatternWindow;
  realisedMovePct: number | null;
}): Promise<void> {
  const { window, realisedMovePct } = event;
  const ids = (await workspacesOf(window))
    .filter(
      (workspace) => workspace.window.endT === window.endT && workspace.window.horizon === window.horizon,
    )
    .map(({ id }) => id);
  if (ids.length > 0)
    await changeWorkspaces(ids, (stored) => ({ ...stored, status: 'played_out', realisedMovePct }));
}
