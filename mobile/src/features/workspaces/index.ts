export { useOpenSettling, useSavedFindings, useWorkspaces } from './queries';
export { SaveButton } from './SaveButton';
export { SavedList } from './SavedList';
export { settleFromEvent } from './settling';
export { describeStatus } from './workspace';
export { withRealPath, type Workspace } from './workspace';
export { eraseWorkspaces } from './workspaceStore';
