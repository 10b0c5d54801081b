// A workspace is two records: a small one that the list reads and that changes, and its findings, which never do.
import { queryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { Findings, FramedSubject } from '@/lib/findings';
import { oneAtATime } from '@/lib/oneAtATime';
import { savedFindingsSchema, settlementAtSaving, workspaceSchema, type Workspace } from './workspace';
import { queryCache } from '@/services/queryCache';
import { workspaceStorage } from './workspaceStorage';

const FORMAT_VERSION = 1;
const WORKSPACE_KEY = 'echoes.workspace.';
const FINDINGS_KEY = 'echoes.findings.';

const recordSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

function encode(value: Workspace | Findings): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Null for a record that is missing, damaged or of another version. */
function decode<Value>(stored: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(recordSchema.parse(JSON.parse(stored ?? '')).value);
  } catch {
    return null;
  }
}

async function readWorkspaces(ids: string[]): Promise<(Workspace | null)[]> {
  const records = await workspaceStorage.read(ids.map((id) => WORKSPACE_KEY + id));
  return records.map((record, index) => {
    const workspace = decode(record, workspaceSchema);
    return workspace?.id === ids[index] ? workspace : null;
  });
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
  return decode(record, savedFindingsSchema);
}

const queued = oneAtATime();

/** Writes run one at a time, so that settling can neither undo a rename nor bring back a deleted workspace. */
function inTurn(write: () => Promise<void>): Promise<void> {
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
  return inTurn(async () => {
    const workspace = workspaceSchema.parse({
      id,
      name,
      window: subject.window,
      matchId,
      savedAt: new Date().toISOString(),
      ...settlementAtSaving(subject),
    });
    // The findings go first, so that the list never names a workspace that has none.
    await workspaceStorage.write([[FINDINGS_KEY + id, encode(findings)]]);
    try {
      await workspaceStorage.write([[WORKSPACE_KEY + id, encode(workspace)]]);
    } catch (error) {
      await workspaceStorage.remove([FINDINGS_KEY + id]);
      throw error;
    }
  });
}

/** Changes each record as it is stored now. One that is gone or unreadable is left alone. */
export function changeWorkspaces(ids: string[], change: (stored: Workspace) => Workspace): Promise<void> {
  return inTurn(async () => {
    const changed = (await readWorkspaces(ids))
      .filter((stored) => stored !== null)
      .map((stored): [string, string] => [
        WORKSPACE_KEY + stored.id,
        encode(workspaceSchema.parse(change(stored))),
      ]);
    if (changed.length > 0) await workspaceStorage.write(changed);
  });
}

export function deleteWorkspace(id: string): Promise<void> {
  return inTurn(() => workspaceStorage.remove([WORKSPACE_KEY + id, FINDINGS_KEY + id]));
}

/** Erases every workspace, the unreadable ones too. */
export function eraseWorkspaces(): Promise<void> {
  return inTurn(async () => {
    const keys = (await workspaceStorage.keys()).filter(
      (key) => key.startsWith(WORKSPACE_KEY) || key.startsWith(FINDINGS_KEY),
    );
    if (keys.length > 0) await workspaceStorage.remove(keys);
  });
}
