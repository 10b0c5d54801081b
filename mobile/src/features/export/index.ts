export { ExportButton } from './ExportButton';
export { shareTargets } from './shareTargets';
