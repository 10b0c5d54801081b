export { RecordLink } from './RecordLink';
export { RecordView } from './RecordView';
