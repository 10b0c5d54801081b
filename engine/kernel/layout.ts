// The memory that the kernel and its caller share. The build hands the kernel these values, so all are integers.
import { SHAPE_POINTS, WINDOW_LENGTH } from '@echoes/core';

/** Closes are stored as 16-bit steps of at most this size from their block's centre, so no sum overflows. */
export const MAX_STEPS = 2047;

/** A block serves at most this many starts, and holds the closes of their longest windows. */
export const BLOCK_STARTS = 960;
export const LONGEST_WINDOW = WINDOW_LENGTH.max;

export const CACHE_LINE = 64;

/** Resampling shares are whole numbers out of 2 to this power. */
export const SHARE_BITS = 14;

/** A price that is stored as a decimal has this many bits for its places. */
export const DECIMAL_PLACES_BITS = 4;
export const MOST_DECIMAL_PLACES = 2 ** DECIMAL_PLACES_BITS - 1;

// The table of blocks. These are byte offsets into a row; all but two hold 32-bit integers.

/** Its segments of width w begin at slot ÷ w, rounded down, among all the segments of that width. */
export const BLOCK_SLOT = 0;
export const BLOCK_SERIES = 4;
/** In the series: its first start, the start after its last, and the end of its unbroken range. */
export const BLOCK_FROM = 8;
export const BLOCK_STARTS_TO = 12;
export const BLOCK_UNBROKEN_TO = 16;
/** Where its series' times begin among all the calendars. */
export const BLOCK_TIMES_AT = 20;
/** Float32: the largest norm that one window's moves have, in steps. */
export const BLOCK_ROUGHNESS = 24;
/** How many closes it holds. */
export const BLOCK_COUNT = 28;
/** Float64: its centre, in steps. */
export const BLOCK_CENTRE = 32;
export const BLOCK_BYTES = 40;

// Each search has a scratch area. These are byte offsets into it.

/** Each pair of segments has two vectors of weights, and so eight columns. */
export const CONES_BYTES = 16 * (LONGEST_WINDOW + 4);
/** The cone that holds the cones of every phase, in four columns. In the other four it lags by a segment. */
export const OUTER_CONE = 0;
/** The cone of each phase, a column each. */
export const PHASE_CONES = OUTER_CONE + CONES_BYTES;
/** A weight for each value that is compared, then zeros to the end of the vector. */
export const PATTERN_WEIGHTS = PHASE_CONES + CONES_BYTES;
/** For each four resampled points: the bytes to pick, their shares, and the offset to pick them from. */
export const RESAMPLING = PATTERN_WEIGHTS + 2 * LONGEST_WINDOW;
export const RESAMPLING_STEP_BYTES = 48;
export const RESAMPLED = RESAMPLING + (SHAPE_POINTS / 4) * RESAMPLING_STEP_BYTES;
export const RESAMPLED_BYTES = 2 * SHAPE_POINTS;
/** For each byte, the shuffle that packs the 16-bit lanes of its clear bits. */
export const CLEAR_BITS = RESAMPLED + 2 * RESAMPLED_BYTES;
/** Lists of one block, each with room for a vector past its end. */
export const MIDPOINTS = CLEAR_BITS + 256 * 16;
export const NORMS = MIDPOINTS + 2 * (BLOCK_STARTS + LONGEST_WINDOW) + 64;
/** A bit for each position, set if it lies outside the outer cone. */
export const OUTSIDE_BITS = NORMS + 2 * BLOCK_STARTS + 64;
export const POSITIONS = OUTSIDE_BITS + BLOCK_STARTS / 8 + 8;
export const STARTS = POSITIONS + 2 * BLOCK_STARTS + 64;
/** Counters of the work done: by the outer cone, by the phases' cones and by the correlation test. */
export const SCANNED_STARTS = STARTS + 2 * BLOCK_STARTS + 256;
export const TESTED_POSITIONS = SCANNED_STARTS + 4;
export const TESTED_STARTS = TESTED_POSITIONS + 4;
export const CANDIDATE_COUNT = TESTED_STARTS + 4;
/** Written and never read. */
export const PREFETCHED = CANDIDATE_COUNT + 4;
/** Four 32-bit integers for each start that passed the correlation test: product, sum, squares and start. */
export const SURVIVORS = PREFETCHED + 16;
/** For each survivor that may be a match: its highest score (float64), its start and its lowest (float32). */
export const CANDIDATES = SURVIVORS + 16 * BLOCK_STARTS;
export const CANDIDATE_BYTES = 16;
/** A hash table of 8-byte slots, zeroed before a search. */
export const RIVALS = CANDIDATES + CANDIDATE_BYTES * BLOCK_STARTS;
export const RIVAL_SLOTS = 32768;
/** For each series, two 32-bit integers: the first start that a scan wants, and the one after its last. */
export const START_RANGES = RIVALS + 8 * RIVAL_SLOTS;
