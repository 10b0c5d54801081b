// A workspace is two records: a small one that the list reads and that changes, and its findings, which never do.
import { queryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { z } from 'zod';
import type { Findings, FramedSubject } from '@/lib/findings';
import { oneAtATime } from '@/lib/oneAtATime';
import { queryCache } from '@/services/queryCache';
import { decodeStored, encodeStored, type StoredFormat } from '@/services/storedState';
import { savedFindingsSchema, settlementAtSaving, workspaceSchema, type Workspace } from './workspace';
import { workspaceStorage } from './workspaceStorage';

const WORKSPACE_KEY = 'echoes.workspace.';
const FINDINGS_KEY = 'echoes.findings.';

function formatOf<State>(schema: z.ZodType<State>): StoredFormat<State> {
  return { schema, version: 2, migrations: { 1: ({ value }) => value } };
}
const WORKSPACE = formatOf(workspaceSchema);
const FINDINGS = formatOf(savedFindingsSchema);

async function readWorkspaces(ids: string[]): Promise<(Workspace | null)[]> {
  const records = await workspaceStorage.read(ids.map((id) => WORKSPACE_KEY + id));
  return records.map((record, index) => {
    const workspace = decodeStored(WORKSPACE, record);
    return workspace?.id === ids[index] ? workspace : null;
  });
}

export async function hasWorkspace(id: string): Promise<boolean> {
  return (await readWorkspaces([id]))[0] !== null;
}

export interface WorkspaceList {
  /** Newest first. */
  workspaces: Workspace[];
  /** Left as they are until the user deletes them. */
  unreadableIds: string[];
}

export async function listWorkspaces(): Promise<WorkspaceList> {
  const ids = (await workspaceStorage.keys())
    .filter((key) => key.startsWith(WORKSPACE_KEY))
    .map((key) => key.slice(WORKSPACE_KEY.length));
  const read = await readWorkspaces(ids);
  return {
    workspaces: read
      .filter((workspace) => workspace !== null)
      .sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt)),
    unreadableIds: ids.filter((_, index) => read[index] === null),
  };
}

export const workspacesQuery = queryOptions({
  queryKey: ['workspaces'],
  queryFn: listWorkspaces,
  gcTime: Infinity,
});

export async function readFindings(id: string): Promise<Findings<FramedSubject> | null> {
  const [record] = await workspaceStorage.read([FINDINGS_KEY + id]);
  return decodeStored(FINDINGS, record);
}

const queued = oneAtATime();

/** Writes run one at a time, so that settling can neither undo a rename nor bring back a deleted workspace. */
function queueWrite(write: () => Promise<void>): Promise<void> {
  return queued(write).finally(async () => {
    // A first read that is under way would otherwise be kept, though it began before this write.
    await queryCache.cancelQueries(workspacesQuery);
    await queryCache.invalidateQueries(workspacesQuery);
  });
}

export function saveWorkspace(
  name: string,
  findings: Findings<FramedSubject>,
  matchId: string,
): Promise<void> {
  const { subject } = findings;
  const id = randomUUID();
  return queueWrite(async () => {
    const workspace = workspaceSchema.parse({
      id,
      name,
      window: subject.window,
      matchId,
      savedAt: new Date().toISOString(),
      ...settlementAtSaving(subject),
    });
    // The findings go first, so that the list never names a workspace that has none.
    await workspaceStorage.write([[FINDINGS_KEY + id, encodeStored(FINDINGS, findings)]]);
    try {
      await workspaceStorage.write([[WORKSPACE_KEY + id, encodeStored(WORKSPACE, workspace)]]);
    } catch (error) {
      await workspaceStorage.remove([FINDINGS_KEY + id]);
      throw error;
    }
  });
}

/** Changes each record as it is stored now. One that is gone or unreadable is left alone. */
export function changeWorkspaces(ids: string[], change: (stored: Workspace) => Workspace): Promise<void> {
  return queueWrite(async () => {
    const changed = (await readWorkspaces(ids))
      .filter((stored) => stored !== null)
      .map((stored): [string, string] => [
        WORKSPACE_KEY + stored.id,
        encodeStored(WORKSPACE, workspaceSchema.parse(change(stored))),
      ]);
    if (changed.length > 0) await workspaceStorage.write(changed);
  });
}

export function deleteWorkspace(id: string): Promise<void> {
  return queueWrite(() => workspaceStorage.remove([WORKSPACE_KEY + id, FINDINGS_KEY + id]));
}

/** Erases every workspace, the unreadable ones too. */
export function eraseWorkspaces(): Promise<void> {
  return queueWrite(async () => {
    const keys = (await workspaceStorage.keys()).filter(
      (key) => key.startsWith(WORKSPACE_KEY) || key.startsWith(FINDINGS_KEY),
    );
    if (keys.length > 0) await workspaceStorage.remove(keys);
  });
}
