// The norms of a span's segments depend on their width and number, and not on the query. The kernel keeps those
// that it works out in one of a few entries, which all threads share. This file decides which entry holds what.

export interface NormCache {
  /** The addresses of an entry's norms, and of a tag for each block that says whether they are there yet. */
  entries: { tagsAt: number; normsAt: number }[];
  /** A lock, then a clock. */
  header: Int32Array;
  /** For each entry: what it holds, the time when it began to, which is its tag, and the time of its last use. */
  keys: Int32Array;
  tags: Int32Array;
  usedAt: Int32Array;
  /** For each thread, the entry that it may be reading, or -1. */
  inUse: Int32Array;
}

/** An entry takes at most about a byte a candle. */
const BUDGET_BYTES = 80e6;
/** Windows of one length mostly choose between two widths. */
const FEWEST_ENTRIES = 2;
const MOST_ENTRIES = 16;
const [LOCK, CLOCK] = [0, 1];

export function reserveNormCache(
  { candles, rows, slots, threads }: Record<'candles' | 'rows' | 'slots' | 'threads', number>,
  allocate: (bytes: number) => number,
): NormCache {
  const count = Math.max(FEWEST_ENTRIES, Math.min(MOST_ENTRIES, Math.floor(BUDGET_BYTES / candles)));
  const shared = (length: number): Int32Array => new Int32Array(new SharedArrayBuffer(4 * length));
  return {
    entries: Array.from({ length: count }, () => ({ tagsAt: allocate(4 * rows), normsAt: allocate(slots) })),
    header: shared(2),
    keys: shared(count),
    tags: shared(count),
    usedAt: shared(count),
    inUse: shared(threads).fill(-1),
  };
}

/**
 * Gives a thread the entry for `key`, until it claims another or releases it. If there is none and it `mayEvict`,
 * that is the least recently used one that nobody is reading. It never waits: without an entry a scan is only slower.
 */
export function claimNorms(
  { entries, header, keys, tags, usedAt, inUse }: NormCache,
  thread: number,
  key: number,
  mayEvict: boolean,
): { tagsAt: number; normsAt: number; tag: number } | undefined {
  if (Atomics.compareExchange(header, LOCK, 0, 1) !== 0) return undefined;
  const now = ++header[CLOCK];
  inUse[thread] = -1;
  let entry = keys.indexOf(key);
  if (entry < 0 && mayEvict) {
    for (let i = 0; i < keys.length; i++) {
      if (!inUse.includes(i) && (entry < 0 || usedAt[i] < usedAt[entry])) entry = i;
    }
    if (entry >= 0) [keys[entry], tags[entry]] = [key, now];
  }
  if (entry >= 0) [inUse[thread], usedAt[entry]] = [entry, now];
  Atomics.store(header, LOCK, 0);
  return entry < 0 ? undefined : { ...entries[entry], tag: tags[entry] };
}

export function releaseNorms({ inUse }: NormCache, thread: number): void {
  Atomics.store(inUse, thread, -1);
}
