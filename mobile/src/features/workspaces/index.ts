export { useSettling, useSavedFindings, useWorkspaces } from './queries';
export { SaveButton } from './SaveButton';
export { SavedList } from './SavedList';
export { settleFromEvent } from './settling';
export { useDueText } from './horizonDate';
export { describeBreak, describeStatus, withRealPath, type Workspace } from './workspace';
export { eraseWorkspaces, hasWorkspace } from './workspaceStore';
