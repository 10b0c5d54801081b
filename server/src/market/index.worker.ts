import { buildIndex, type SharedIndex } from '@echoes/engine';
import { archiveFrom, type ArchiveOrigin } from '../archive';
import { seriesOf } from './series';

export default async function index(task: { origin: ArchiveOrigin; threads: number }): Promise<SharedIndex> {
  return buildIndex(seriesOf(await archiveFrom(task.origin)), task.threads);
}
