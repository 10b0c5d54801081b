export { ExportButton } from './ExportButton';
export { ShareMatchesButton } from './ShareMatchesButton';
export { shareTargets } from './shareTargets';
