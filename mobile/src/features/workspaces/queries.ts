import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from '@/hooks/useDebounce';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSingleMutation } from '@/hooks/useSingleMutation';
import type { Findings, FramedSubject } from '@/lib/findings';
import { settleFromPrices } from './settling';
import { hasMove, type Workspace } from './workspace';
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
 * Checks a workspace against today's prices while it is in view. Those of one series that have no move yet share
 * a request. One that has is checked for corrections by itself, since its candles may lie decades back.
 */
export function useSettling(workspace: Workspace, place: 'row' | 'screen'): UseQueryResult<null> {
  const { symbolId, timeframe } = workspace.window;
  const groupOf = (one: Workspace): string => (hasMove(one) ? one.id : 'no move');
  const group = groupOf(workspace);
  // A row that is scrolled past asks nothing, so requests grow with the screen and not with the list.
  const atRest = useDebounce(workspace.id, SCROLL_PAUSE_MS) === workspace.id;
  const online = useIsOnline();
  return useQuery({
    queryKey: ['settling', symbolId, timeframe, group],
    queryFn: () => settleFromPrices(workspace.window, (other) => groupOf(other) === group).then(() => null),
    enabled: useIsFocused() && online && atRest,
    ...(place === 'screen' && { staleTime: 0 }),
  });
}

export function useSaveWorkspace(
  findings: Findings<FramedSubject>,
  matchId: string,
): UseMutationResult<void, Error, string> {
  return useSingleMutation((name: string) => saveWorkspace(name, findings, matchId));
}

export function useRenameWorkspace(id: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (name: string) => changeWorkspaces([id], (stored) => ({ ...stored, name })),
  });
}

export function useDeleteWorkspace(id: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => deleteWorkspace(id) });
}
