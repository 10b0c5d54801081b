export { useWorkspaces } from './queries';
export { SaveButton } from './SaveButton';
export { SavedList } from './SavedList';
export { settleFromEvent } from './settling';
export { useDueText } from './horizonDate';
export { describeBreak } from './workspace';
export { eraseWorkspaces, hasWorkspace } from './workspaceStore';
export { WorkspaceView } from './WorkspaceView';
