import { Readable } from 'node:stream';
import {
  MAX_TRIALS,
  Refusal,
  resolveWindow,
  summariseTrials,
  TOP_MATCHES,
  type PatternWindow,
  type RecordProgress,
  type RecordRequest,
  type RecordResponse,
  type Trial,
} from '@echoes/core';
import type { SearchEngine } from '@echoes/engine';

/** Replays the series that has these `times`. Each window sees only the echoes that were complete by its end. */
export async function trackRecord(
  engine: Pick<SearchEngine, 'threads' | 'trial'>,
  times: Float64Array,
  request: RecordRequest,
  onProgress?: (progress: RecordProgress) => void,
): Promise<RecordResponse> {
  const windows = trialWindows(times, request);
  const filters = { ...request.filters, earlierOnly: true };
  let done = 0;

  async function runTrial(window: PatternWindow): Promise<Trial[]> {
    const found = await engine.trial({ ...window, filters }).catch(skipUnsearchable);
    onProgress?.({ done: ++done, total: windows.length });
    if (!found?.outcome || !found.range || found.stats?.count !== TOP_MATCHES) return [];
    const { startT, endT } = window;
    return [
      {
        startT,
        endT,
        upPct: found.stats.upPct,
        range: found.range,
        realisedPct: found.outcome.forwardReturnPct,
      },
    ];
  }

  // With twice as many asked for as can run, a thread that finishes finds its next trial waiting.
  const trials = (await Readable.from(windows)
    .flatMap(runTrial, { concurrency: 2 * engine.threads })
    .toArray()) as Trial[];
  return { trials, summary: summariseTrials(trials) };
}

/** Oldest first. They end one horizon apart, so that no two outcomes share a move. */
function trialWindows(times: Float64Array, request: RecordRequest): PatternWindow[] {
  const { window, start } = resolveWindow(times, request);
  const count = Math.min(MAX_TRIALS, Math.floor(start / window.horizon));
  return Array.from({ length: count }, (_, i) => {
    const first = start - (count - i) * window.horizon;
    return { ...window, startT: times[first], endT: times[first + window.length - 1] };
  });
}

/** Any other refusal, such as that of a pegged coin, holds for the whole record. */
function skipUnsearchable(error: unknown): undefined {
  if (error instanceof Refusal && (error.code === 'flat_window' || error.code === 'broken_window')) return;
  throw error;
}
