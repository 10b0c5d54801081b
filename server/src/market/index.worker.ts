// Indexes one generation and ends, so that the thread which answers requests is never held up by it.
import { parentPort, workerData } from 'node:worker_threads';
import { buildIndex } from '@echoes/engine';
import { archiveFrom, type ArchiveOrigin } from '../archive';
import { seriesOf } from './series';

const { origin, threads } = workerData as { origin: ArchiveOrigin; threads: number };
parentPort?.postMessage(await buildIndex(seriesOf(await archiveFrom(origin)), threads));
