import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from '@/hooks/useDebounce';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Findings, FramedSubject } from '@/lib/findings';
import { settleFromPrices } from './settling';
import type { Workspace } from './workspace';
import {
  changeWorkspaces,
  deleteWorkspace,
  readFindings,
  saveWorkspace,
  workspacesQuery,
  type WorkspaceList,
} from './workspaceStore';

const SCROLL_PAUSE_MS = 400;

export function useWorkspaces(): UseQueryResult<WorkspaceList> {
  return useQuery(workspacesQuery);
}

/** Null if they cannot be read. */
export function useSavedFindings(id: string): UseQueryResult<Findings<FramedSubject> | null> {
  return useQuery({
    queryKey: ['savedFindings', id],
    queryFn: () => readFindings(id),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/**
 * Settles a row's series while the row is in view. Rows of one series share a request, and a row that is
 * scrolled past makes none, so the requests grow with the screen and not with the list.
 */
export function useRowSettling(workspace: Workspace): UseQueryResult<null> {
  const { symbolId, timeframe } = workspace.window;
  const atRest = useDebounce(workspace.id, SCROLL_PAUSE_MS) === workspace.id;
  const shownOnline = useIsShownOnline();
  return useQuery({
    queryKey: ['settling', symbolId, timeframe],
    async queryFn() {
      await settleFromPrices({ symbolId, timeframe }, ({ status }) => status === 'pending');
      return null;
    },
    enabled: shownOnline && atRest && workspace.status === 'pending',
  });
}

/** Also tries a horizon that held a break, which a later import may have mended. */
export function useOpenSettling({ id, window, outcome }: Workspace): UseQueryResult<null> {
  const { symbolId, timeframe } = window;
  const shownOnline = useIsShownOnline();
  return useQuery({
    queryKey: ['settling', symbolId, timeframe, id],
    async queryFn() {
      await settleFromPrices({ symbolId, timeframe }, (workspace) => workspace.id === id);
      return null;
    },
    enabled: shownOnline && outcome === null,
    gcTime: 0,
  });
}

function useIsShownOnline(): boolean {
  const online = useIsOnline();
  return useIsFocused() && online;
}

export function useSaveWorkspace(
  findings: Findings<FramedSubject>,
  matchId: string,
): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (name: string) => saveWorkspace(name, findings, matchId) });
}

export function useRenameWorkspace(id: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (name: string) => changeWorkspaces([id], (stored) => ({ ...stored, name })),
  });
}

export function useDeleteWorkspace(id: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => deleteWorkspace(id) });
}
