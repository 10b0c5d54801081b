/**
 * Makes a pool's threads give way to the one that takes requests, when the cores are all busy.
 * Only Linux has a niceness for each thread.
 */
export const POOL_NICENESS = process.platform === 'linux' ? 5 : 0;
